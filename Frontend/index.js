import { registerRootComponent } from 'expo';
import App from './App.jsx';
import { readApiUrl } from './src/config/apiUrl.js';
import { createPhoneDevices } from './src/devices/index.js';

const apiUrl = readApiUrl(process.env.EXPO_PUBLIC_API_URL);
const devices = createPhoneDevices();

function Alcove() {
  return <App apiUrl={apiUrl} devices={devices} />;
}

registerRootComponent(Alcove);
