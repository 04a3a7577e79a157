import { readApiUrl } from '../../src/config/apiUrl.js';

test.each([
  [' HTTPS://alcove.example.com/ ', 'https://alcove.example.com'],
  ['https://example.com:8443/alcove/', 'https://example.com:8443/alcove'],
])('%j is the server at %s', (setting, address) => {
  expect(readApiUrl(setting)).toBe(address);
});

test.each([
  undefined,
  '',
  'alcove.example.com',
  'http://127.0.0.1:8000',
  'https://',
  'https://a?b',
])('%j is refused with the name of the setting', (setting) =>
  expect(() => readApiUrl(setting)).toThrow('EXPO_PUBLIC_API_URL'),
);
