const KIB = 1024;
const MIB = 1024 * KIB;

/** Every limit that the app and the server must agree on. Text limits count code points. */
export const LIMITS = {
  usernameMin: 3,
  usernameMax: 20,
  displayName: 40,
  groupName: 30,
  groupsPerMember: 50,
  postText: 2000,
  messageText: 4000,
  reportNote: 1000,
  itemsPerPost: 10,
  filesPerPost: 20,
  photoEdge: 2048,
  previewEdge: 640,
  avatarEdge: 512,
  avatarBytes: 512 * KIB,
  videoSeconds: 120,
  voiceSeconds: 600,
  fileBytes: 200 * MIB,
  manifestBytes: 128 * KIB,
  founders: 100_000,
  pageDefault: 30,
  pageMax: 100,
  visibleIds: 1000,
  recipientsPerCall: 1000,
  screenshotQuietMs: 10 * 60 * 1000,
};
