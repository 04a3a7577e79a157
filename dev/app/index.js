import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../../Frontend/App.jsx';
import { AlertTray } from './push/AlertTray.jsx';
import { createLocalGateway } from './push/localGateway.js';

// Required rather than imported, so that a phone never runs the browser's stand-ins.
const { apiUrl, devices, Frame } =
  Platform.OS === 'web' ? require('./browser.js') : require('./phone.js');
const push = createLocalGateway(devices);

function AlcoveDev() {
  return (
    <Frame>
      <App apiUrl={apiUrl} devices={devices} push={push} />
      <AlertTray tray={push.tray} />
    </Frame>
  );
}

registerRootComponent(AlcoveDev);
