import archive from './archive.js';
import chats from './chats.js';
import core from './core.js';
import drafts from './drafts.js';
import founders from './founders.js';
import media from './media.js';
import people from './people.js';
import posts from './posts.js';

/** A database's version is how many of these it has run. Add to the end; never edit or reorder. */
export const MIGRATIONS = [core, posts, people, media, drafts, chats, archive, founders];
