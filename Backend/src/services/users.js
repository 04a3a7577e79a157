import { randomUUID } from 'node:crypto';
import { LIMITS } from '@alcove/common/limits.js';
import { badInput, conflict, notFound, tooLarge } from '../core/errors.js';
import { withoutMetadata } from '../core/jpeg.js';
import { contactIds } from '../repositories/friendships.js';
import * as users from '../repositories/users.js';

function readAvatar(base64) {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > LIMITS.avatarBytes) {
    throw tooLarge(`A profile picture can be at most ${LIMITS.avatarBytes / 1024} KB.`);
  }
  const picture = withoutMetadata(bytes);
  if (!picture?.width || !picture.height) throw badInput('A profile picture must be a JPEG.');
  if (Math.max(picture.width, picture.height) > LIMITS.photoEdge) {
    throw badInput(`A profile picture can be at most ${LIMITS.photoEdge} pixels on a side.`);
  }
  return { id: randomUUID(), jpeg: picture.jpeg };
}

function found(result) {
  if (!result) throw notFound('person');
  return result;
}

export default function createUsers({ db, vault, events }) {
  const hashUsername = (username) => vault.hash('username', username);

  /** Tells those who show a member's name, picture or badge to look again. Returns the User. */
  async function announceChange(tx, memberId) {
    events.hint(tx, [memberId, ...(await contactIds(tx, memberId))], ['people']);
    return users.findById(tx, memberId, memberId);
  }

  return {
    hashUsername,
    announceChange,

    get: async (viewerId, userId) => found(await users.findById(db, viewerId, userId)),
    lookUp: async (viewerId, username) => found(await users.findByUsername(db, viewerId, username)),
    avatar: async (viewerId, avatarId) =>
      found(await users.findAvatar(db, viewerId, avatarId)).jpeg,

    async create(tx, memberId, { username, displayName, avatar }) {
      const picture = avatar && readAvatar(avatar);
      const isNew = await users.add(tx, memberId, { username, displayName });
      if (isNew && picture) await users.replaceAvatar(tx, memberId, picture);
      const user = await users.findById(tx, memberId, memberId);
      if (!user || (await users.isRetired(tx, hashUsername(username)))) {
        throw conflict('username_taken', 'That username is taken.');
      }
      // The same form sent again, after its reply was lost, succeeds.
      if (user.username !== username || user.displayName !== displayName) {
        throw conflict('profile_exists', 'This account already has a profile.');
      }
      return user;
    },

    async update(tx, memberId, { username, displayName, avatar }) {
      if (avatar !== undefined)
        await users.replaceAvatar(tx, memberId, avatar && readAvatar(avatar));
      if (displayName) await users.rename(tx, memberId, displayName);
      const user = found(await announceChange(tx, memberId));
      if (username && username !== user.username) throw badInput('A username cannot be changed.');
      return user;
    },

    /** The first step of any change between two members. `verb` words the refusal of oneself. */
    async lockPair(tx, memberId, otherId, verb) {
      if (memberId === otherId) throw badInput(`You cannot ${verb} yourself.`, 'self');
      found((await users.lock(tx, [memberId, otherId])).length === 2);
    },
  };
}
