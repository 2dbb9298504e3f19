import type { WidgetServices } from '../../src/services/WidgetServices';

export function createMemoryWidgetServices(): WidgetServices {
  return {};
}
