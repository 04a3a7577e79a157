/** Sends the app to the background, or brings it back, as the page's visibility reports it. */
export const setInFront = ({ page }, inFront) =>
  page.evaluate((visible) => {
    const fix = (name, value) =>
      Object.defineProperty(document, name, { value, configurable: true });
    fix('hidden', !visible);
    fix('visibilityState', visible ? 'visible' : 'hidden');
    document.dispatchEvent(new Event('visibilitychange'));
  }, inFront);
