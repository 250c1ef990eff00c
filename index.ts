import { createDeviceServices } from './src/platform/device-services';
import { startApp } from './src/start-app';

startApp(createDeviceServices());
