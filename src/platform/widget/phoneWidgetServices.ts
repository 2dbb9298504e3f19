import type { WidgetServices } from '../../services/WidgetServices';

export function createPhoneWidgetServices(): WidgetServices {
  return {};
}
