import './coveredScreens.css';
import './playRefusals.js';
import { createBrowserDevices } from './devices/index.js';

export { OnlyTab as Frame } from './OnlyTab.jsx';
export const apiUrl =
  globalThis.ALCOVE_API_URL ??
  process.env.EXPO_PUBLIC_BROWSER_API_URL ??
  process.env.EXPO_PUBLIC_API_URL;
export const devices = createBrowserDevices();

// Lets a journey, or a developer at the console, look into the "phone".
globalThis.alcoveDevices = devices;
