import { registerRootComponent } from 'expo';
import { useEffect } from 'react';
import App from './App.jsx';
import { readApiUrl } from './src/config/apiUrl.js';
import { createPhoneDevices } from './src/devices/index.js';

const apiUrl = readApiUrl(process.env.EXPO_PUBLIC_API_URL);
const devices = createPhoneDevices();

function Alcove() {
  useEffect(() => () => devices.screenshots.noteWindowClosed(), []);
  return <App apiUrl={apiUrl} devices={devices} />;
}

registerRootComponent(Alcove);
