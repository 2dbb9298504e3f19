import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { DevApp } from './DevApp';
import { registerAndroidWidgetTask } from '../src/platform/widget/androidWidgetPublisher';

registerRootComponent(DevApp);
if (Platform.OS === 'android') registerAndroidWidgetTask();
