import { samples } from '../samples/index.js';

const { text, photo, video, voice } = samples;

export const emailOf = ({ username }) => `${username}@example.com`;

export const MEMBERS = [
  { username: 'maya', displayName: 'Maya Lindqvist', note: 'three friends, a group and a request' },
  { username: 'jonas', displayName: 'Jonas Weber', note: 'a friend of Maya and Lena' },
  { username: 'priya', displayName: 'Priya Nair', note: 'a friend of Maya' },
  { username: 'tomas', displayName: 'Tomás Reyes', note: 'a friend of Maya' },
  { username: 'lena', displayName: 'Lena Fischer', note: 'one hop from Maya, through Jonas' },
  { username: 'amara', displayName: 'Amara Okafor', note: 'waiting for Maya to accept' },
];

export const FOUNDERS = ['amara', 'jonas'];

export const FRIENDSHIPS = [
  ['maya', 'jonas'],
  ['maya', 'priya'],
  ['maya', 'tomas'],
  ['jonas', 'lena'],
];

export const REQUESTS = [['amara', 'maya']];

export const GROUPS = [{ owner: 'maya', name: 'Climbing', members: ['jonas', 'tomas'] }];

export const MESSAGES = [
  { from: 'tomas', to: 'maya', words: 'Landed. Call you tomorrow' },
  { from: 'maya', to: 'priya', words: 'I kept that one for you' },
  { from: 'maya', to: 'jonas', words: 'That sunset. Where was it?' },
  { from: 'jonas', to: 'maya', words: 'The ridge above the reservoir. Forty minutes up.' },
  { from: 'jonas', to: 'maya', words: 'Same ridge next weekend?' },
];

/** `link` names the recipient whose friends see the post too. */
export const POSTS = [
  { owner: 'maya', hoursAgo: 0.4, to: ['priya'], items: [text('First quiet morning in weeks.')] },
  {
    owner: 'jonas',
    hoursAgo: 3,
    to: ['maya', 'lena'],
    items: [
      photo('ridge'),
      text('The ridge above the reservoir. Forty minutes up.', 'plum'),
      voice(),
    ],
  },
  { owner: 'tomas', hoursAgo: 7, to: ['maya'], items: [video()] },
  { owner: 'priya', hoursAgo: 20, to: ['maya'], items: [text('Bread, attempt nine.', 'honey')] },
  { owner: 'lena', hoursAgo: 28, to: ['jonas'], link: 'jonas', items: [photo('lake')] },
  {
    owner: 'maya',
    hoursAgo: 52,
    to: ['jonas', 'tomas'],
    link: 'jonas',
    items: [photo('camp'), text('No signal, and no one minded.', 'iris')],
  },
  { owner: 'priya', hoursAgo: 75, to: ['maya'], items: [voice()] },
  { owner: 'tomas', hoursAgo: 130, to: ['maya'], items: [photo('dunes')] },
];
