/**
 * The rules of the Share Sheet. A selection holds what was ticked, not who that comes to: groups
 * are expanded against a `circle` of `{friends: User[], groups, current: Map<userId, linked>}`,
 * where `current` is who has the post already.
 */

export const NOTHING_SELECTED = {
  picked: new Set(),
  groupIds: new Set(),
  /** Members of a ticked group who were then unticked. */
  leftOut: new Set(),
  links: new Map(),
};

const plus = (set, ids) => new Set([...set, ...ids]);

function minus(set, ids) {
  const rest = new Set(set);
  for (const id of ids) rest.delete(id);
  return rest;
}

/** Everyone who will see the post, as a Map from their id to `{user, linked, already}`. */
export function audienceOf(selection, { friends, groups, current }) {
  const ticked = groups.filter((group) => selection.groupIds.has(group.id));
  const grouped = ticked.flatMap((group) => group.memberIds);
  const chosen = minus(plus(selection.picked, grouped), selection.leftOut);
  const audience = new Map();
  for (const user of friends) {
    const already = current.has(user.id);
    if (!already && !chosen.has(user.id)) continue;
    const linked = selection.links.get(user.id) ?? current.get(user.id) ?? false;
    audience.set(user.id, { user, linked, already });
  }
  return audience;
}

/** A link leaves with its friend, so that ticking a group later can never bring one back. */
function withoutStrayLinks(selection, circle) {
  const audience = audienceOf(selection, circle);
  return { ...selection, links: new Map([...selection.links].filter(([id]) => audience.has(id))) };
}

export function toggleFriend(selection, circle, userId) {
  const wasChosen = audienceOf(selection, circle).has(userId);
  const picked = (wasChosen ? minus : plus)(selection.picked, [userId]);
  const leftOut = (wasChosen ? plus : minus)(selection.leftOut, [userId]);
  return withoutStrayLinks({ ...selection, picked, leftOut }, circle);
}

export function toggleGroup(selection, circle, group) {
  if (selection.groupIds.has(group.id)) {
    const groupIds = minus(selection.groupIds, [group.id]);
    return withoutStrayLinks({ ...selection, groupIds }, circle);
  }
  return {
    ...withoutStrayLinks(selection, circle),
    groupIds: plus(selection.groupIds, [group.id]),
    leftOut: minus(selection.leftOut, group.memberIds),
  };
}

export function toggleLink(selection, circle, userId) {
  const member = audienceOf(selection, circle).get(userId);
  if (!member) return selection;
  return { ...selection, links: new Map(selection.links).set(userId, !member.linked) };
}

/** What Confirm sends: the people who are new, and those whose link was switched. */
export const changesOf = (audience, { current }) =>
  [...audience.values()]
    .filter(({ user, linked }) => current.get(user.id) !== linked)
    .map(({ user, linked }) => ({ userId: user.id, extendToFriends: linked }));
