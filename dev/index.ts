import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';

// `require` evaluates only one platform's modules; the other's need APIs that are absent here.
const { createPlatformServices }: typeof import('./phoneServices') =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Platform.OS === 'web' ? require('./browserServices') : require('./phoneServices');

const services = createPlatformServices();

registerRootComponent(() => createElement(App, { services }));
