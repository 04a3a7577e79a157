import { AppState } from 'react-native';
import { watch } from './watch.js';

// iOS is "inactive" behind a permission prompt or Control Centre, when the app has not been left.
const isActive = (state) => state !== 'background';

export const lifecycle = {
  subscribe: watch(
    async () => isActive(AppState.currentState),
    (report) => AppState.addEventListener('change', (state) => report(isActive(state))),
  ),
};
