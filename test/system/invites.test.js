import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';
import { readInviteToken } from '@alcove/common/text.js';
import { eventually, worldForSuite } from '../support/index.js';
import { circleOf, reconnect } from '../support/people.js';

const tokenOf = async (phone) => readInviteToken((await phone.account.invites.link()).url).value;

describe('invite links on a phone', () => {
  const world = worldForSuite();
  afterEach(() => world.closePhones());

  it('knows its own link from a cold start with no network', async () => {
    const maya = await world.phone('Maya');
    const { url } = await maya.api.ok.get('/invite');
    await maya.setOnline(false);
    await maya.restart();
    assert.deepEqual(await maya.account.invites.link(), { url, pending: false });
    assert.equal((await maya.account.invites.ownerOf(await tokenOf(maya))).id, maya.id);
  });

  it('leads to a request and not a friendship, also when it is followed offline', async () => {
    const [maya, kenji] = await world.phones('Maya', 'Kenji');
    const inviteToken = await tokenOf(maya);
    await kenji.setOnline(false);
    await kenji.account.people.request({ inviteToken });
    await assert.rejects(kenji.account.people.request({ inviteToken }), /already sent/);
    await kenji.restart();
    assert.deepEqual(await circleOf(kenji), { outgoing: ['invite (pending)'] });

    await reconnect(kenji);
    await maya.sync();
    assert.deepEqual(await circleOf(kenji), { outgoing: [maya.username] });
    assert.deepEqual(await circleOf(maya), { incoming: [kenji.username] });
  });

  it('looks sent across a block, and never arrives', async () => {
    const [maya, kenji] = await world.phones('Maya', 'Kenji');
    await maya.api.ok.post('/blocks', { userId: kenji.id });
    await kenji.account.people.request({ inviteToken: await tokenOf(maya) });
    await kenji.sync();
    await maya.account.people.unblock(kenji.id);
    await maya.sync();
    assert.deepEqual(await circleOf(kenji), { outgoing: [maya.username] });
    assert.deepEqual(kenji.notices, []);
    assert.deepEqual(await circleOf(maya), {});
  });

  it('withholds a link that is being reset, then replaces it on every phone', async () => {
    const [maya, kenji] = await world.phones('Maya', 'Kenji');
    const tablet = await world.phone(maya);
    const old = await tokenOf(maya);
    await maya.setOnline(false);
    await maya.account.invites.reset();
    assert.deepEqual(await maya.account.invites.link(), { url: null, pending: true });

    await reconnect(maya);
    const fresh = await tokenOf(maya);
    assert.notEqual(fresh, old);
    await eventually(async () => (await tokenOf(tablet)) === fresh);
    assert.equal((await kenji.account.invites.ownerOf(fresh)).username, maya.username);

    await kenji.account.people.request({ inviteToken: old });
    await kenji.sync();
    assert.deepEqual(await circleOf(kenji), {});
    assert.match(kenji.notices[0].text, /not done. That invite link no longer works/);
  });
});
