import { areaSlice } from '../areaSlice.js';

const WITH_NAMES = ['people', 'users'];

export const {
  usePeopleQuery,
  useWaitingPeopleChangesQuery,
  useRefreshPeopleMutation,
  usePersonQuery,
  useFreshProfileQuery,
  useLookUpPersonMutation,
  useRequestFriendMutation,
  useAcceptRequestMutation,
  useDeclineRequestMutation,
  useCancelRequestMutation,
  useUnfriendMutation,
  useBlockedQuery,
  useBlockMutation,
  useUnblockMutation,
  useMutedQuery,
  useMuteMutation,
  useUnmuteMutation,
} = areaSlice(({ live, remote, action }) => ({
  people: live(WITH_NAMES, ({ people }) => people.list()),
  waitingPeopleChanges: live(['people'], ({ people }) => people.describeWaiting()),
  refreshPeople: action(async ({ sync }) => void (await sync.run('people'))),

  person: live(WITH_NAMES, ({ users }, userId) => users.get(userId)),
  freshProfile: remote(({ people }, userId) => people.fetchProfile(userId)),
  lookUpPerson: action(({ people }, username) => people.lookUp(username), { quiet: true }),

  requestFriend: action(({ people }, target) => people.request(target)),
  acceptRequest: action(({ people }, id) => people.accept(id)),
  declineRequest: action(({ people }, id) => people.decline(id)),
  cancelRequest: action(({ people }, id) => people.cancel(id)),
  // Waits for the send, so that the links counted next are those that outlast the friendship.
  unfriend: action(async ({ people, outbox }, userId) => {
    await people.unfriend(userId);
    await outbox.flush();
  }),

  blocked: live(WITH_NAMES, ({ people }) => people.blocked()),
  block: action(({ people }, userId) => people.block(userId)),
  unblock: action(({ people }, userId) => people.unblock(userId)),
  muted: live(WITH_NAMES, ({ people }) => people.muted()),
  mute: action(({ people }, userId) => people.mute(userId)),
  unmute: action(({ people }, userId) => people.unmute(userId)),
}));
