import type { WidgetServices } from '../../src/services/WidgetServices';

export function createBrowserWidgetServices(): WidgetServices {
  return {};
}
