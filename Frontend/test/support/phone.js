import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { DeviceEventEmitter, Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';
export const DISPLAY = { width: 390, height: 844, scale: 3, fontScale: 1 };

export const uriOf = (path) => `file://${encodeURI(path)}`;
export const pathOf = (uri) => decodeURI(uri.replace('file://', ''));

const home = join(tmpdir(), `alcove-phone-${randomUUID()}`);

/** What a test may set, or read to see what the app did. It is put back before each test. */
const conditions = () => ({
  appState: 'active',
  online: true,
  diskFull: false,
  /** The link that the app was last started or opened with. */
  link: null,
  systemVersion: isIos ? '18.0' : 35,
  /** 'undetermined', 'granted' or 'denied'. Asking turns the first into the second. */
  permissions: { camera: 'undetermined', microphone: 'undetermined' },
  /** 'none', or whether the owner enters it 'right' or 'wrong'. */
  passcode: 'right',
  /** The files that the next picker hands over, as `{bytes, extension, mimeType}`. */
  toPick: [],
  /** The camera's bitrate, and the options of its last recording. */
  camera: null,
  /** The open voice recorder. `hear(seconds)` feeds it and `takeCall()` interrupts it. */
  recorder: null,
  /** The audio and video players that have not been released. */
  players: new Set(),
  audioMode: {},
  onCall: false,
  captureBlocked: false,
  clipboard: '',
  shared: [],
  awake: new Set(),
});

/** The stand-in phone. Its files, databases and keychain last for one test file. */
export const phone = {
  ...conditions(),
  events: new globalThis.expo.EventEmitter(),
  keychain: new Map(),
  /** Host names that lead to a local port, with TLS taken off as the operator's proxy would. */
  hosts: new Map(),
  documents: join(home, 'Documents'),
  cache: join(home, 'Caches'),

  reset: () => void Object.assign(phone, conditions()),
  erase: () => fs.rmSync(home, { recursive: true, force: true }),

  setAppState(state) {
    phone.appState = state;
    phone.events.emit('change', state);
  },
  setOnline(isConnected) {
    phone.online = isConnected;
    phone.events.emit('onNetworkStateChanged', { isConnected });
  },
  openLink(url) {
    phone.link = url;
    phone.events.emit('url', { url });
  },
  pressBack: () => DeviceEventEmitter.emit('hardwareBackPress'),
  takeScreenshot: () => phone.events.emit('onScreenshot'),

  needSpace() {
    if (!phone.diskFull) return;
    throw new Error(
      isIos
        ? 'The file couldn’t be saved because there isn’t enough space.'
        : 'write failed: ENOSPC (No space left on device)',
    );
  },

  /** Leaves a file in the cache as a module does, and returns its address. */
  putInCache(folder, extension, bytes) {
    phone.needSpace();
    const path = join(phone.cache, folder, randomUUID() + extension);
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, bytes);
    return uriOf(path);
  },

  cached(folder) {
    const path = join(phone.cache, folder);
    return fs.existsSync(path) ? fs.readdirSync(path).map((name) => uriOf(join(path, name))) : [];
  },
};

/** The `addListener` of a module whose events a test raises through `phone`. */
export const addListener = (event, listener) => phone.events.addListener(event, listener);
