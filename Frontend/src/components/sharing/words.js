import { counted, grouped } from '@alcove/common/numbers.js';

const NAMED_LINKS = 3;

export const friendCount = (count) => counted(count, 'friend');

/** "Jonas", "Jonas or Priya", "Jonas, Priya or 5 others". */
export function anyOf(users) {
  const names = users.map((user) => user.displayName);
  const others = names.length - (NAMED_LINKS - 1);
  const parts =
    names.length > NAMED_LINKS
      ? [...names.slice(0, NAMED_LINKS - 1), `${grouped(others)} others`]
      : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} or ${parts.at(-1)}` : parts[0];
}

/** Says who will see a post, given the `{user, linked}` of everyone chosen. */
export function audienceSentence(members) {
  if (members.length === 0) return 'Only you can see this until you choose someone.';
  const who = members.length === 1 ? members[0].user.displayName : friendCount(members.length);
  const links = members.filter((member) => member.linked).map((member) => member.user);
  return links.length > 0
    ? `${who} will see this, plus anyone who is or becomes a friend of ${anyOf(links)}.`
    : `${who} will see this, and no one else.`;
}

export function confirmLabel(changes, current) {
  const added = changes.filter(({ userId }) => !current.has(userId)).length;
  if (added > 0) return `${current.size > 0 ? 'Add' : 'Share with'} ${friendCount(added)}`;
  return changes.length > 0 ? 'Save changes' : 'Share';
}
