/**
 * Puts stand-ins where the Swift and Kotlin would be. Each Expo package's own JavaScript, and all of
 * the app's, runs as it does on a phone. Tests steer the stand-ins through `phone`.
 */
import 'react-native-gesture-handler/jestSetup.js';
import { AppState, Dimensions, Linking, Platform, UIManager } from 'react-native';
import { ExpoAudio } from './native/audio.js';
import { CameraView, ExpoCamera } from './native/camera.jsx';
import { ExpoCrypto, ExpoCryptoAES } from './native/crypto.js';
import { FileSystem } from './native/fileSystem.js';
import { ExpoImageManipulator } from './native/images.js';
import { ExpoFetchModule, ExpoNetwork, WebSocket, XMLHttpRequest } from './native/network.js';
import { ExpoSQLite } from './native/sqlite.js';
import * as systemModules from './native/system.js';
import { ExpoVideo, ExpoVideoThumbnails } from './native/video.js';
import { addListener, DISPLAY, phone } from './phone.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measuring = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measuring(844),
    measureFirstChildLayout: measuring(844),
    measureItemLayout: measuring(100),
  };
});

const MODULES = {
  ...systemModules,
  ExpoAudio,
  ExpoCamera,
  ExpoCrypto,
  ExpoCryptoAES,
  ExpoFetchModule,
  ExpoImageManipulator,
  ExpoNetwork,
  ExpoSQLite,
  ExpoVideo,
  ExpoVideoThumbnails,
  FileSystem,
};
const VIEWS = { ExpoCamera: CameraView };

const core = jest.requireMock('expo-modules-core');
const { requireNativeModule, requireNativeViewManager } = core;
core.requireNativeModule = (name) => MODULES[name] ?? requireNativeModule(name);
core.requireNativeViewManager = (name) => VIEWS[name] ?? requireNativeViewManager(name);

// Not imported above, because loading these loads Expo's fetch, which needs its stand-in by then.
Object.assign(globalThis, jest.requireActual('./webGlobals.js'), { WebSocket, XMLHttpRequest });
Dimensions.set({ window: DISPLAY, screen: DISPLAY });
AppState.addEventListener = addListener;
Linking.addEventListener = addListener;
Object.defineProperty(AppState, 'currentState', { get: () => phone.appState });
Object.defineProperty(Platform, 'Version', { get: () => phone.systemVersion });
// react-native-screens checks that its view is linked.
UIManager.getViewManagerConfig.mockImplementation((name) =>
  name === 'RNSScreen' ? {} : undefined,
);

beforeEach(() => phone.reset());
afterAll(() => phone.erase());
