import '@expo/metro-runtime';

import { createDeviceServices } from '../src/platform/device-services';
import { startApp } from '../src/start-app';
import { createDemoMicrophone } from './demo-microphone';
import { hasUrlParameter } from './has-url-parameter';
import { createHouseAdSlot } from './house-ad-slot';
import { createLocalPremiumGate } from './local-premium-gate';

const deviceServices = createDeviceServices();

startApp({
  ...deviceServices,
  microphone: hasUrlParameter('demo') ? createDemoMicrophone() : deviceServices.microphone,
  createPremiumGate: createLocalPremiumGate,
  adSlot: createHouseAdSlot(),
});
