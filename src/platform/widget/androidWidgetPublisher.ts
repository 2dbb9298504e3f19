import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { renderAndroidWidget } from './renderAndroidWidget';
import { EMPTY_WIDGET_SNAPSHOT, type WidgetSnapshot } from '../../domain/widgetSnapshot';
import type { WidgetPublisher } from '../../services/WidgetServices';

/** The `name` of the widget in plugins/withWidgets.js. */
const WIDGET_NAME = 'ProjectWidget';
const SNAPSHOT_KEY = 'widgetSnapshot';

const parseSnapshot = (json: string | null): WidgetSnapshot =>
  json === null ? EMPTY_WIDGET_SNAPSHOT : JSON.parse(json);

export const androidWidgetPublisher: WidgetPublisher = {
  readSnapshot: () => AsyncStorage.getItem(SNAPSHOT_KEY),
  async publishSnapshot(snapshotJson) {
    await AsyncStorage.setItem(SNAPSHOT_KEY, snapshotJson);
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: ({ height }) => renderAndroidWidget(parseSnapshot(snapshotJson), height),
    });
  },
};

/**
 * Registers the headless task that draws a widget when it is added or resized, and after a restart. Android starts the
 * task as soon as the bundle has loaded, without the app's screens, so an entry point must call this synchronously.
 */
export function registerAndroidWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const snapshot = parseSnapshot(await androidWidgetPublisher.readSnapshot());
    renderWidget(renderAndroidWidget(snapshot, widgetInfo.height));
  });
}
