import { createArchive } from './archive/index.js';
import { createChats } from './chats/index.js';
import { createDrafts } from './drafts/index.js';
import { createFounders } from './founders/index.js';
import { createGroups } from './groups/index.js';
import { createInvites } from './invites/index.js';
import { createLists } from './lists/index.js';
import { createMedia } from './media/index.js';
import { createNotifications } from './notifications/index.js';
import { createPeople } from './people/index.js';
import { createPosts } from './posts/index.js';
import { createReports } from './reports/index.js';
import { createScreenshots } from './screenshots/index.js';
import { createSettings } from './settings/index.js';
import { createSharing } from './sharing/index.js';
import { createUsers } from './users/index.js';

/** The parts of an account. Each is reached as `account.<name>`, and started in this order. */
export const AREAS = {
  users: createUsers,
  people: createPeople,
  groups: createGroups,
  invites: createInvites,
  posts: createPosts,
  lists: createLists,
  sharing: createSharing,
  screenshots: createScreenshots,
  media: createMedia,
  drafts: createDrafts,
  chats: createChats,
  notifications: createNotifications,
  archive: createArchive,
  founders: createFounders,
  settings: createSettings,
  reports: createReports,
};
