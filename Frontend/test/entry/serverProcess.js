/** Runs in plain Node, which the server needs, and answers the calls of server.js. */
import { samples } from '../../../dev/samples/index.js';
import { startWorld } from '../../../test/support/world.js';

const world = await startWorld();
const jonas = await world.phone('Jonas');

const calls = {
  mailedCode: async (email) => world.mailbox.codeFor(email),

  async inviteOfJonas() {
    const { url } = await jonas.api.ok.get('/invite');
    return { userId: jonas.id, token: url.split('/').pop() };
  },

  async jonasAsks(username) {
    const { id } = await jonas.api.ok.get(`/users/lookup?username=${username}`);
    await jonas.api.ok.post('/friendships', { userId: id });
  },

  async jonasFeed() {
    await jonas.sync();
    await jonas.account.lists.refresh({ list: 'feed' });
    return jonas.posts();
  },

  /** Sends his friend a message and a post, and gives the post's id. */
  async jonasReplies(text) {
    const [{ user }] = (await jonas.account.people.list()).friends;
    await jonas.account.chats.send(user.id, text);
    const items = [samples.video(), samples.photo(), text, samples.voice()];
    return (await jonas.publish(items, [user])).serverId;
  },
};

process.on('message', ({ name, argument }) =>
  calls[name](argument).then(
    (value) => process.send({ value }),
    (error) => process.send({ failure: error.stack }),
  ),
);
process.on('disconnect', world.close);
process.send({ value: new URL(world.url).port });
