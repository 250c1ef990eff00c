import { createDeviceServices } from './src/platform/device-services';
import { registerOfflineCache } from './src/platform/offline-cache/offline-cache';
import { startApp } from './src/start-app';

startApp(createDeviceServices());
registerOfflineCache();
