import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createPreviewServices } from '../fakes/createPreviewServices';
import { Device } from './Device';
import { PreviewPage } from './PreviewPage';
import { settings } from './settings';

// The preview page loads this bundle again in an iframe, whose window is then the phone's screen.
const isDevice = window.parent !== window || settings.isDeviceOnly;

if (isDevice) {
  const services = createPreviewServices({ apiBaseUrl: settings.apiBaseUrl });
  // The dev panel and the browser tests control the device through this global.
  window.previewServices = services;
  registerRootComponent(() => <Device services={services} />);
} else {
  registerRootComponent(PreviewPage);
}
