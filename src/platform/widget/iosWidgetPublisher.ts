import { ExtensionStorage } from '@bacons/apple-targets';

import type { WidgetPublisher } from '../../services/WidgetServices';

// WidgetSnapshot.swift reads the same App Group and key.
const APP_GROUP = 'group.app.benchnote';
const SNAPSHOT_KEY = 'widgetSnapshot';

const appGroupStorage = new ExtensionStorage(APP_GROUP);

export const iosWidgetPublisher: WidgetPublisher = {
  readSnapshot: async () => appGroupStorage.get(SNAPSHOT_KEY),
  async publishSnapshot(snapshotJson) {
    appGroupStorage.set(SNAPSHOT_KEY, snapshotJson);
    ExtensionStorage.reloadWidget();
  },
};
