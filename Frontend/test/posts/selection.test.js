import {
  audienceOf,
  changesOf,
  NOTHING_SELECTED,
  toggleFriend,
  toggleGroup,
  toggleLink,
} from '../../src/components/sharing/selection.js';
import { audienceSentence, confirmLabel } from '../../src/components/sharing/words.js';

const friends = ['Jonas', 'Priya', 'Tomás', 'Lena'].map((id) => ({ id, displayName: id }));
const family = { id: 'family', memberIds: ['Jonas', 'Priya'] };
const climbing = { id: 'climbing', memberIds: ['Priya', 'Tomás'] };
const circle = { friends, groups: [family, climbing], current: new Map() };

const friend = (id) => [toggleFriend, id];
const group = (which) => [toggleGroup, which];
const link = (id) => [toggleLink, id];

const tap = (taps, within = circle) =>
  taps.reduce((selection, [toggle, what]) => toggle(selection, within, what), NOTHING_SELECTED);

/** What Confirm would send, with a + after each name whose link is on. */
const sent = (selection, within = circle) =>
  changesOf(audienceOf(selection, within), within).map(
    ({ userId, extendToFriends }) => `${userId}${extendToFriends ? '+' : ''}`,
  );

describe('choosing people', () => {
  test('groups and friends add up to each person once, with every link off', () => {
    const selection = tap([group(family), group(climbing), friend('Lena')]);
    expect(sent(selection)).toEqual(['Jonas', 'Priya', 'Tomás', 'Lena']);
  });

  test('one member can be left out of the groups that hold them, and put back', () => {
    const taps = [group(family), group(climbing), friend('Priya')];
    expect(sent(tap(taps))).toEqual(['Jonas', 'Tomás']);
    expect(sent(tap([...taps, friend('Priya')]))).toEqual(['Jonas', 'Priya', 'Tomás']);
  });

  test('unticking a group keeps those chosen in another way', () => {
    expect(sent(tap([friend('Jonas'), group(family), group(family)]))).toEqual(['Jonas']);
    expect(sent(tap([group(family), group(climbing), group(family)]))).toEqual(['Priya', 'Tomás']);
  });

  test('a group is expanded at Confirm, to its members who are then friends', () => {
    const selection = tap([group(family)]);
    const edited = { ...circle, groups: [{ ...family, memberIds: ['Lena', 'a former friend'] }] };
    expect(sent(selection, edited)).toEqual(['Lena']);
    expect(sent(selection, { ...circle, groups: [] })).toEqual([]);
  });
});

describe('links', () => {
  test('a link needs a chosen friend', () => {
    expect(sent(tap([link('Jonas'), friend('Jonas')]))).toEqual(['Jonas']);
    expect(sent(tap([group(family), link('Jonas')]))).toEqual(['Jonas+', 'Priya']);
  });

  test.each([
    ['the friend', [friend('Jonas'), link('Jonas'), friend('Jonas')]],
    ['their group', [group(family), link('Jonas'), group(family)]],
  ])('a group does not bring back a link after %s was unticked', (_, taps) => {
    expect(sent(tap([...taps, group(family)]))).toEqual(['Jonas', 'Priya']);
  });
});

describe('a post that is shared already', () => {
  const current = new Map([
    ['Jonas', true],
    ['Tomás', false],
  ]);
  const shared = { ...circle, current };
  const labelFor = (taps) =>
    confirmLabel(changesOf(audienceOf(tap(taps, shared), shared), shared), current);

  test('sends only the new people, and a group leaves their links alone', () => {
    expect(sent(tap([group(family)], shared), shared)).toEqual(['Priya']);
    expect(labelFor([group(family)])).toBe('Add 1 friend');
  });

  test('sends a switched link, and nothing once it is switched back', () => {
    expect(sent(tap([link('Jonas'), link('Tomás')], shared), shared)).toEqual(['Jonas', 'Tomás+']);
    expect(sent(tap([link('Jonas'), link('Jonas')], shared), shared)).toEqual([]);
    expect(labelFor([link('Jonas')])).toBe('Save changes');
  });
});

test.each([
  ['Only you can see this until you choose someone.', []],
  ['Priya will see this, and no one else.', [friend('Priya')]],
  [
    '2 friends will see this, plus anyone who is or becomes a friend of Jonas or Priya.',
    [group(family), link('Jonas'), link('Priya')],
  ],
  [
    '4 friends will see this, plus anyone who is or becomes a friend of Jonas, Priya or 2 others.',
    friends.flatMap(({ id }) => [friend(id), link(id)]),
  ],
])('says "%s"', (sentence, taps) => {
  expect(audienceSentence([...audienceOf(tap(taps), circle).values()])).toBe(sentence);
});
