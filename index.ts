// `expo` comes first: it installs the standard URL and TextDecoder.
import { registerRootComponent } from 'expo';
import 'react-native-get-random-values';
import './global.css';

import { createElement } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from './src/App';
import { createNativeServices } from './src/device/native/createNativeServices';
import { t } from './src/i18n';

const services = createNativeServices({
  notificationChannelName: t('reminders.title'),
});

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  ),
);
