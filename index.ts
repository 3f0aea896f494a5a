import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { createServices } from '@/services/createServices';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { getApiUrl } from '@/services/device/getApiUrl';

const services = createServices({ device: createDeviceServices(), apiUrl: getApiUrl() });

registerRootComponent(() => createElement(App, { services }));
