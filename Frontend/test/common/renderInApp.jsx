import { render } from '@testing-library/react-native';
import EventEmitter from 'eventemitter3';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DialogsProvider } from '../../src/components/common/DialogsProvider.jsx';
import { Toaster } from '../../src/components/common/Toaster.jsx';
import { DevicesContext } from '../../src/context/DevicesContext.js';
import { createStore } from '../../src/store/index.js';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders one part under the app's providers and real store. `session` holds what it will call. */
export function renderInApp(element, { session, devices } = {}) {
  const store = createStore({ session: { events: new EventEmitter(), start() {}, ...session } });
  const wrapper = ({ children }) => (
    <SafeAreaProvider initialMetrics={METRICS}>
      <Provider store={store}>
        <DevicesContext value={devices}>
          <DialogsProvider>{children}</DialogsProvider>
          <Toaster />
        </DevicesContext>
      </Provider>
    </SafeAreaProvider>
  );
  return { store, ...render(element, { wrapper }) };
}
