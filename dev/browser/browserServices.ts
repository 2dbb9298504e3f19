import './preview.css';

import { createBrowserFileStore } from './browserFileStore';
import { browserStorage } from './browserStorage';
import { browserSystem } from './browserSystem';
import { createId } from '../../src/platform/createId';
import { imageEncoder } from '../../src/platform/imageEncoder';
import { getDeviceLocale } from '../../src/platform/locale';
import { photoPicker } from '../../src/platform/photoPicker';
import type { DeviceServices } from '../../src/services/Services';
import { createBrowserBackupServices } from '../backup/browserBackupServices';
import { createBrowserReportServices } from '../report/browserReportServices';
import { createBrowserWidgetServices } from '../widget/browserWidgetServices';

export async function createBrowserServices(): Promise<DeviceServices> {
  return {
    getCurrentTime: () => Date.now(),
    createId,
    locale: getDeviceLocale(),
    system: browserSystem,
    keyValueStorage: browserStorage,
    documentFiles: await createBrowserFileStore('benchnote-documents'),
    cacheFiles: await createBrowserFileStore('benchnote-cache'),
    photoPicker,
    imageEncoder,
    ...createBrowserBackupServices(),
    ...createBrowserReportServices(),
    ...createBrowserWidgetServices(),
  };
}
