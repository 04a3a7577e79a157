import { befriend, expect, samples, test } from './support/index.js';
import { actOn, enterInAdd, goTo, sees } from './support/people.js';
import { accessOf, button, card, goBack, onlyPost, openPost } from './support/posts.js';

const TEXT = 'The heron came back';

test('Block', async ({ open, world }) => {
  const [amarasOther, priya] = [
    await world.phone('Amara Okafor'),
    await world.member('Priya Nair'),
  ];
  const [amara, bruno] = await Promise.all([open(amarasOther), open('Bruno Costa')]);
  await befriend(priya, amarasOther, bruno);
  await amarasOther.publish([TEXT, samples.photo()], [priya], { link: [priya] });
  const cachedFiles = () => bruno.files(`accounts/${bruno.id}/cache`);

  await test.step('Bruno saves a post that reached him by one hop, and asks its author', async () => {
    await expect(card(bruno, TEXT)).toContainText('through Priya Nair');
    await button(card(bruno, TEXT), 'Save post').click();
    await goTo(bruno, 'You', 'Saved');
    await sees(bruno, TEXT);
    await goTo(bruno, 'Feed');
    await openPost(bruno, TEXT);
    await expect.poll(cachedFiles).not.toEqual([]);
    await button(bruno.page, 'Profile of Amara Okafor').click();
    await sees(bruno, 'You aren’t friends');
    await expect(button(bruno.page, 'Message')).toBeHidden();
    await bruno.look('profile-stranger');
    await button(bruno.page, 'Add friend').click();
    await sees(bruno, 'Request sent');
    expect((await bruno.api.ok.get('/saved')).posts).toHaveLength(1);
  });
  const post = await onlyPost(bruno);

  await test.step('Amara blocks him from the request, while offline', async () => {
    await goTo(amara, 'Friends', 'Requests · 1');
    await amara.setOnline(false);
    await actOn(amara, bruno, 'Block');
    await sees(amara, 'No requests');
    await sees(amara, 'Waiting to send: Block Bruno Costa');
    await amara.look('block-waiting');
    await amara.setOnline(true);
  });

  await test.step('her post, its key and its files leave his phone', async () => {
    await sees(bruno, 'This profile is not available.');
    await expect.poll(() => bruno.query('SELECT * FROM posts')).toEqual([]);
    await expect.poll(cachedFiles).toEqual([]);
    expect(await accessOf(bruno, post)).toEqual([404]);
    expect(await accessOf(priya, post)).toEqual([200]);

    await goBack(bruno);
    await goBack(bruno);
    await sees(bruno, 'Nothing yet');
    await goTo(bruno, 'You', 'Saved');
    await sees(bruno, 'Nothing saved');
    await bruno.look('you-empty');
  });

  await test.step('his request is cancelled, and she cannot be found', async () => {
    await goTo(bruno, 'Friends', 'Requests');
    await sees(bruno, 'No requests');
    await goTo(bruno, 'Friends', 'Add');
    await enterInAdd(bruno, amara.username);
    await sees(bruno, `@${amara.username} was not found`);
  });
});
