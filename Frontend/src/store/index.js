import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { ACCOUNT_DATA, screenData } from './areaSlice.js';
import { selectMe, sessionChanged, sessionSlice } from './slices/session.js';
import { toastShown, toastsSlice } from './slices/toasts.js';

/** Builds the store over `{session, billing, push}`, and starts the session. */
export function createStore(parts) {
  const store = configureStore({
    reducer: combineSlices(sessionSlice, toastsSlice, screenData),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: parts },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(screenData.middleware),
    devTools: false,
  });

  const { session } = parts;
  session.events.on('notice', (notice) => store.dispatch(toastShown(notice)));
  session.events.on('state', (state) => {
    const entering = state.user && !selectMe(store.getState());
    // No screen of an account is mounted yet, so this drops what the last one read and reads nothing.
    if (entering) store.dispatch(screenData.util.invalidateTags([ACCOUNT_DATA]));
    store.dispatch(sessionChanged(state));
  });
  session.start();
  return store;
}
