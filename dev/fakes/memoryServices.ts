import { randomUUID } from 'node:crypto';

import { createFakeBilling } from './fakeBilling';
import { createFakeSystem } from './fakeSystem';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryStorage } from './memoryStorage';
import type { Services } from '../../src/services/Services';
import { createMemoryBackupServices } from '../backup/memoryBackupServices';
import { createMemoryReportServices } from '../report/memoryReportServices';
import { createMemorySyncServices } from '../sync/memorySyncServices';
import { createMemoryVoiceServices } from '../voice/memoryVoiceServices';
import { createMemoryWidgetServices } from '../widget/memoryWidgetServices';

/** A whole device in memory, for tests and benchmarks in Node. `files` is its disk, by URI. */
export function createMemoryServices(files = new Map<string, Uint8Array>()) {
  const services = {
    getCurrentTime: () => Date.now(),
    createId: (): string => randomUUID(),
    locale: { languageTag: 'en-GB', regionCode: 'GB', uses24HourClock: true, firstWeekday: 1 },
    system: createFakeSystem(),
    keyValueStorage: createMemoryStorage(),
    documentFiles: createMemoryFileStore(files, 'file:///documents'),
    cacheFiles: createMemoryFileStore(files, 'file:///cache'),
    photoPicker: {
      takePhoto: async () => ({ status: 'captured', uri: 'file:///camera/1.jpg' }),
      pickPhotos: async () => ['file:///library/1.jpg', 'file:///library/2.jpg'],
      getPendingPhotos: async () => [],
    },
    imageEncoder: {
      async encodeJpeg(sourceUri, maxEdgePx) {
        const uri = `file:///cache/encoded/${randomUUID()}.jpg`;
        files.set(uri, new TextEncoder().encode(`JPEG of ${sourceUri}`));
        return { uri, width: maxEdgePx, height: Math.round(maxEdgePx * 0.75) };
      },
    },
    billing: createFakeBilling(),
    ...createMemorySyncServices(),
    ...createMemoryBackupServices(files),
    ...createMemoryReportServices(files),
    ...createMemoryVoiceServices(),
    ...createMemoryWidgetServices(),
  } satisfies Services;

  return { ...services, files };
}
