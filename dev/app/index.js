import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../../Frontend/App.jsx';

// Required rather than imported, so that a phone never runs the browser's stand-ins.
const { apiUrl, devices, Frame } =
  Platform.OS === 'web' ? require('./browser.js') : require('./phone.js');

function AlcoveDev() {
  return (
    <Frame>
      <App apiUrl={apiUrl} devices={devices} />
    </Frame>
  );
}

registerRootComponent(AlcoveDev);
