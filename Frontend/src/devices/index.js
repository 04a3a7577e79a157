import { crypto } from './crypto.js';
import { database } from './database.js';
import { files } from './files.js';
import { createImages } from './images.js';
import { recoverVideo, sweepLeftovers } from './leftovers.js';
import { lifecycle } from './lifecycle.js';
import { links } from './links.js';
import { network } from './network.js';
import { permissions } from './permissions.js';
import { picker } from './picker.js';
import { recorder, routeToLoudspeaker } from './recorder.js';
import { screenshots } from './screenshots.js';
import { secrets } from './secrets.js';
import { settings } from './settings.js';
import { system } from './system.js';
import { transport } from './transport.js';
import { videos } from './videos.js';
import { Viewfinder } from './Viewfinder.jsx';

/** Everything that the app asks of the phone. Call it once, at launch. */
export function createPhoneDevices() {
  routeToLoudspeaker();
  sweepLeftovers().catch((error) => console.warn('Could not clear old copies.', error.code));

  return {
    camera: { View: Viewfinder, recover: recoverVideo },
    crypto,
    database,
    files,
    images: createImages(files),
    lifecycle,
    links,
    network,
    permissions,
    picker,
    recorder,
    screenshots,
    secrets,
    settings,
    system,
    transport,
    videos,
  };
}
