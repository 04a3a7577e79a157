import * as Linking from 'expo-linking';
import { lifecycle } from './lifecycle.js';

/** The last link that reached the app, unless it has been taken already. */
function takeLink() {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url;
}

export const links = {
  initial: async () => takeLink(),

  subscribe(listener) {
    function report() {
      const url = takeLink();
      if (url) listener(url);
    }

    const subscription = Linking.addEventListener('url', report);
    // Android raises no event for a link that opens a new window while the JavaScript lives on.
    const unsubscribe = lifecycle.subscribe((active) => active && report());
    return () => {
      subscription.remove();
      unsubscribe();
    };
  },
};
