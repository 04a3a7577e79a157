/** What React Native puts in the global scope. These can do less than Node's of the same names. */
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';

// Expo adds `any` and `timeout` at start-up, but under Jest it has only seen Node's class.
installAbortSignalPatch(AbortSignal);

export { AbortController, AbortSignal };
export { default as Blob } from 'react-native/Libraries/Blob/Blob';
export { default as File } from 'react-native/Libraries/Blob/File';
export { Headers, Request, Response } from 'whatwg-fetch';
