import { crypto } from '../../../Frontend/src/devices/crypto.js';
import { createImages } from '../../../Frontend/src/devices/images.js';
import { lifecycle } from '../../../Frontend/src/devices/lifecycle.js';
import { network } from '../../../Frontend/src/devices/network.js';
import { picker } from '../../../Frontend/src/devices/picker.js';
import { settings } from '../../../Frontend/src/devices/settings.js';
import { BrowserViewfinder } from './BrowserViewfinder.jsx';
import { createDatabase } from './database.js';
import { createFiles } from './files.js';
import { createLinks } from './links.js';
import { permissions } from './permissions.js';
import { recorder } from './recorder.js';
import { createScreenshots } from './screenshots.js';
import { createSystem } from './system.js';
import { transport } from './transport.js';
import { videos } from './videos.js';

const secrets = {
  get: (key) => settings.get(`secret:${key}`),
  set: (key, value) => settings.set(`secret:${key}`, value),
  remove: (key) => settings.remove(`secret:${key}`),
};

/** `?link=<url>` starts the app from a link. A reload is a restart, which comes without it. */
function takeLinkFromAddress() {
  const address = new URL(window.location.href);
  const link = address.searchParams.get('link');
  address.searchParams.delete('link');
  window.history.replaceState(null, '', address);
  return link;
}

/** The phone's own wrappers where their Expo module works in a browser, and stand-ins elsewhere. */
export function createBrowserDevices() {
  const files = createFiles();
  return {
    camera: { View: BrowserViewfinder, recover: recorder.recover },
    crypto,
    database: createDatabase(),
    files,
    images: createImages(files),
    lifecycle,
    links: createLinks(takeLinkFromAddress()),
    network,
    permissions,
    picker,
    recorder,
    screenshots: createScreenshots(),
    secrets,
    settings,
    system: createSystem(files),
    transport,
    videos,
  };
}
