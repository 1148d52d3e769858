import './src/i18n/polyfills';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { App } from './src/App';
import { createNativeServices } from './src/services/native/native-services';
import { handleWidgetTask } from './src/services/native/widgets';

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');

const services = createNativeServices(serverUrl.replace(/\/$/, ''));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
registerWidgetTaskHandler(handleWidgetTask);
