import { Platform } from 'react-native';

import { androidWidgetPublisher } from './androidWidgetPublisher';
import { iosWidgetPublisher } from './iosWidgetPublisher';
import { linkSource } from './linkSource';
import type { WidgetServices } from '../../services/WidgetServices';

export function createPhoneWidgetServices(): WidgetServices {
  return { linkSource, widgetPublisher: Platform.OS === 'ios' ? iosWidgetPublisher : androidWidgetPublisher };
}
