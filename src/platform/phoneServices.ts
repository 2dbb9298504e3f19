import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';

import { createId } from './createId';
import { createFileStore } from './fileStore';
import { imageEncoder } from './imageEncoder';
import { getDeviceLocale } from './locale';
import { photoPicker } from './photoPicker';
import { system } from './system';
import type { Services } from '../services/Services';

export function createPhoneServices(): Services {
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
  };
}
