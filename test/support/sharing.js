import { befriend } from './world.js';

/** Maya has a phone and two friends. Hop is a friend of Jonas alone. */
export async function circleIn(world) {
  const maya = await world.phone('Maya');
  const [jonas, priya, hop] = await world.members('Jonas', 'Priya', 'Hop');
  await befriend(maya, jonas, priya);
  await befriend(jonas, hop);
  return { maya, jonas, priya, hop };
}

export const sees = async (member, { serverId }) =>
  (await member.api.get(`/posts/${serverId}`)).status === 200;

/** The names that Post Detail lists, each marked if it is on its way out or has a link. */
export async function audienceOf(phone, post) {
  const { recipients } = await phone.account.sharing.audience(post.id);
  return recipients.map(({ user, removing, extendToFriends }) => {
    if (removing) return `${user.displayName} (removing)`;
    return extendToFriends ? `${user.displayName} (link)` : user.displayName;
  });
}

export const diskFull = () =>
  Promise.reject(Object.assign(new Error('Full'), { code: 'disk_full' }));
