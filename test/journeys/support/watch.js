const NETWORK_FAILURE = /^(Failed to load resource|WebSocket connection to)/;

/** Collects what no journey may cause: a console error, a crash, or a call to a host not ours. */
export function watchForFaults(context, { appUrl, apiUrl }) {
  const [appHost, apiHost] = [appUrl, apiUrl].map((url) => new URL(url).host);
  const faults = [];

  function checkHost(url) {
    const { protocol, host } = new URL(url);
    if (!/^(http|ws)/.test(protocol) || [appHost, apiHost].includes(host)) return;
    faults.push(`A request went to ${url}`);
  }

  /** Chromium logs each refused or unanswered call. Those are the app's to handle, bar a 500. */
  const isOrdinary = (text) =>
    NETWORK_FAILURE.test(text) && text.includes(apiHost) && !text.includes('status of 500');

  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  context.on('weberror', (thrown) => faults.push(thrown.error().stack || String(thrown.error())));
  context.on('console', (message) => {
    const text = `${message.text()} (${message.location().url})`;
    if (message.type() === 'error' && !isOrdinary(text)) faults.push(text);
  });
  return faults;
}
