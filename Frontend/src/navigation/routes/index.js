import * as capture from './capture.js';
import * as chat from './chat.js';
import * as founders from './founders.js';
import * as people from './people.js';
import * as posts from './posts.js';
import * as settings from './settings.js';
import * as storage from './storage.js';

const areas = Object.entries({ capture, posts, people, chat, storage, settings, founders });

/** Each area default-exports its stack screens as `[{name, component, options}]`. */
export const routes = areas.flatMap(([, area]) => area.default);

/** An area may also export a `Companion`, mounted once while signed in, to act on links and alerts. */
export const companions = areas
  .map(([name, { Companion }]) => ({ name, Companion }))
  .filter(({ Companion }) => Companion);
