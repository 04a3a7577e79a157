import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../../Frontend/App.jsx';
import { createSandboxBilling } from '../sandboxStore/billing.js';
import { AlertTray } from './push/AlertTray.jsx';
import { createLocalGateway } from './push/localGateway.js';
import { createPaymentSheet } from './store/paymentSheet.jsx';

// Required rather than imported, so that a phone never runs the browser's stand-ins.
const { apiUrl, devices, Frame } =
  Platform.OS === 'web' ? require('./browser.js') : require('./phone.js');
const push = createLocalGateway(devices);
const { PaymentSheet, choose } = createPaymentSheet();
// A journey sets this to see the app as a build with no Billing shows it.
const billing = globalThis.ALCOVE_NO_BILLING ? undefined : createSandboxBilling(devices, choose);

function AlcoveDev() {
  return (
    <Frame>
      <App apiUrl={apiUrl} devices={devices} billing={billing} push={push} />
      <AlertTray tray={push.tray} />
      <PaymentSheet />
    </Frame>
  );
}

registerRootComponent(AlcoveDev);
