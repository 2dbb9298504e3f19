import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from './src/App';
import { createPhoneServices } from './src/platform/phoneServices';
import { registerAndroidWidgetTask } from './src/platform/widget/androidWidgetPublisher';

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
if (Platform.OS === 'android') registerAndroidWidgetTask();
