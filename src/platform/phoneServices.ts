import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';

import { createPhoneBackupServices } from './backup/phoneBackupServices';
import { createStoreBilling } from './billing/storeBilling';
import { createId } from './createId';
import { createFileStore } from './fileStore';
import { imageEncoder } from './imageEncoder';
import { getDeviceLocale } from './locale';
import { photoPicker } from './photoPicker';
import { createPhoneReportServices } from './report/phoneReportServices';
import { createPhoneSyncServices } from './sync/phoneSyncServices';
import { system } from './system';
import { createPhoneVoiceServices } from './voice/phoneVoiceServices';
import { createPhoneWidgetServices } from './widget/phoneWidgetServices';
import type { DeviceServices, Services } from '../services/Services';

export function createPhoneDeviceServices(): DeviceServices {
  return {
    getCurrentTime: () => Date.now(),
    createId,
    locale: getDeviceLocale(),
    system,
    keyValueStorage: AsyncStorage,
    documentFiles: createFileStore(Paths.document),
    cacheFiles: createFileStore(Paths.cache),
    photoPicker,
    imageEncoder,
    ...createPhoneBackupServices(),
    ...createPhoneReportServices(),
    ...createPhoneWidgetServices(),
  };
}

export function createPhoneServices(): Services {
  return {
    ...createPhoneDeviceServices(),
    ...createPhoneSyncServices(),
    ...createPhoneVoiceServices(),
    billing: createStoreBilling(),
  };
}
