import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRoot } from '~/root';
import { API_PREFIX } from './addresses';
import { createControls, FIRST_PHONE } from './controls';
import { createStandIns } from './stand-ins';
import { cutRequestsInAirplaneMode } from './stand-ins/airplane-mode';

// The panel names each phone's frame, and a window keeps its name when it reloads.
const phoneName = window.name || FIRST_PHONE;
const controls = createControls(phoneName);
const serverUrl = window.location.origin + API_PREFIX;
const settings = {
  serverUrl: controls.conditions().asksForServer ? null : serverUrl,
  allowHttp: true,
};
const { device, views } = createStandIns(phoneName, controls);

cutRequestsInAirplaneMode(serverUrl, controls);
window.phoneControls = controls;

registerRootComponent(createRoot({ device, views, settings }));
