/** What React Native puts in the global scope. These can do less than Node's of the same names. */
export { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
export { default as Blob } from 'react-native/Libraries/Blob/Blob';
export { default as File } from 'react-native/Libraries/Blob/File';
export { Headers, Request, Response } from 'whatwg-fetch';
