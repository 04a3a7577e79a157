import { befriend, expect, test } from './support/index.js';
import { goTo, sees, words } from './support/people.js';
import { answer, button, goBack } from './support/posts.js';

test('Groups', async ({ open, world }) => {
  const maya = await open('Maya Lindqvist');
  const [jonas, priya, tomas] = await world.members('Jonas Weber', 'Priya Nair', 'Tomás Reyes');
  await befriend(maya, jonas, priya, tomas);
  const { page } = maya;
  const name = page.getByRole('textbox', { name: 'Group name' });
  const box = ({ displayName }) => page.getByRole('checkbox', { name: displayName });
  const onServer = async () => (await maya.api.ok.get('/groups')).groups;

  async function openGroups() {
    await goTo(maya, 'Friends');
    await button(page, 'Groups').click();
  }

  await test.step('a bad name is refused, and nothing typed is lost', async () => {
    await openGroups();
    await sees(maya, 'No groups yet');
    await maya.look('groups-empty');
    await button(page, 'New group').click();
    await box(jonas).click();
    await box(priya).click();
    await button(page, 'Create group').click();
    await sees(maya, 'Give the group a name.');
    await name.fill('Everyone from the climbing wall');
    await button(page, 'Create group').click();
    await sees(maya, 'That is 31 characters. The limit is 30.');
    await maya.look('group-new');
    await goBack(maya);
    await answer(maya, 'Discard your changes?', 'Keep editing');
    await expect(box(jonas)).toBeChecked();
  });

  await test.step('it is made, renamed and changed offline, and sent after a restart', async () => {
    await maya.setOnline(false);
    await name.fill('Climbers');
    await button(page, 'Create group').click();
    await button(page, 'Climbers').click();
    await name.fill(' Climbing ');
    await box(jonas).click();
    await box(tomas).click();
    await maya.look('group-edit');
    await button(page, 'Save group').click();
    await expect(button(page, 'Climbing')).toContainText('2 friends');

    await maya.restart();
    await openGroups();
    await sees(maya, 'Saving…');
    await maya.look('groups-offline');
    await maya.setOnline(true);
    await expect(words(maya, 'Saving…')).toBeHidden();
    const memberIds = [priya.id, tomas.id].sort();
    expect(await onServer()).toMatchObject([{ name: 'Climbing', memberIds }]);
  });

  await test.step('deleting asks first', async () => {
    await button(page, 'Climbing').click();
    await button(page, 'Delete group').click();
    await answer(maya, 'Delete Climbing?', 'Delete');
    await sees(maya, 'No groups yet');
    await expect.poll(onServer).toEqual([]);
  });
});
