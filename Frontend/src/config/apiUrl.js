const HTTPS_ADDRESS = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

/** The server's address without a trailing slash. Tokens and post keys travel to it, so only TLS. */
export function readApiUrl(setting = '') {
  const address = setting.trim();
  if (!HTTPS_ADDRESS.test(address)) {
    throw new Error(
      'Build the app with EXPO_PUBLIC_API_URL set to an https address, such as https://alcove.example.com.',
    );
  }
  return address.replace(/^https/i, 'https').replace(/\/+$/, '');
}
