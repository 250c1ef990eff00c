import { hasUrlParameter } from '../../dev/has-url-parameter';
import { createHouseAdSlot } from '../../dev/house-ad-slot';
import { createLocalPremiumGate } from '../../dev/local-premium-gate';
import { createDeviceServices } from '../../src/platform/device-services';
import { registerOfflineCache } from '../../src/platform/offline-cache/offline-cache';
import { startApp } from '../../src/start-app';
import { createFakePremiumGate } from '../stand-ins/fake-premium-gate';
import { createCaptureClockServices } from './capture-clock';
import { observeDatabase } from './observed-database';
import { createScriptedMicrophone } from './scripted-microphone';

const deviceServices = createDeviceServices();

startApp({
  ...deviceServices,
  database: observeDatabase(deviceServices.database),
  microphone: hasUrlParameter('scripted') ? createScriptedMicrophone() : deviceServices.microphone,
  ...(hasUrlParameter('capture-clock') && createCaptureClockServices()),
  createPremiumGate: hasUrlParameter('premium')
    ? () => createFakePremiumGate({ owned: true })
    : createLocalPremiumGate,
  adSlot: createHouseAdSlot(),
});
if (hasUrlParameter('offline-cache')) registerOfflineCache();
