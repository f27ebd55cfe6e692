import { makeGroup } from '../server/groups/testing';
import { publish } from '../server/posts/testing';
import { about } from '../server/testing/client';
import { checkScreen, expect, test } from './support';
import { button } from './support/controls';

test('a private group is made, posted in, and opened to someone by approval', async ({ demo, open }) => {
  const owner = await open(await demo.signUp({ displayName: 'Ana Ruiz' }), '/app/groups');
  await button(owner, 'Create a group').click();
  await button(owner, 'Create group').click();
  await expect(owner.getByText('Give the group a name.')).toBeVisible();
  await owner.getByLabel('Name').fill('Maple Street neighbours');
  await owner.getByLabel('Description').fill('Ladders to lend, parcels to take in, and who fixed whose boiler.');
  await owner.getByRole('radio', { name: 'Private' }).click();
  await checkScreen(owner, 'group-new');
  await button(owner, 'Create group').click();
  await button(owner, 'New post').click();
  await owner.getByLabel('Text', { exact: true }).fill('The spare key is with Bo.');
  await button(owner, 'Publish').click();
  await expect(button(owner, 'Members')).toBeVisible();
  await expect(owner.getByRole('link', { name: 'The spare key is with Bo.' })).toBeVisible();

  const guest = await open(await demo.signUp({ displayName: 'Cy Young' }), '/app/groups');
  await button(guest, /Maple Street/).click();
  await button(guest, 'Ask to join').click();
  await expect(guest.getByText('Waiting for the owner')).toBeVisible();
  await expect(guest.getByText('spare key')).toHaveCount(0);
  await checkScreen(guest, 'group-closed');

  await owner.reload();
  await expect(owner.getByRole('link', { name: 'The spare key is with Bo.' })).toBeVisible();
  await checkScreen(owner, 'group');
  await button(owner, '1 request to join').click();
  await expect(button(owner, 'Approve Cy Young')).toBeVisible();
  await checkScreen(owner, 'group-requests');
  await button(owner, 'Approve Cy Young').click();
  await expect(owner.getByText('Nobody is waiting')).toBeVisible();
  await guest.reload();
  await expect(guest.getByText('The spare key is with Bo.')).toBeVisible();

  await button(owner, 'Back').click();
  await button(owner, 'Members').click();
  await expect(button(owner, 'Remove Cy Young')).toBeVisible();
  await checkScreen(owner, 'group-members');
  await button(owner, 'Remove Cy Young').click();
  await button(owner, 'Remove').click();
  await expect(button(owner, 'Remove Cy Young')).toHaveCount(0);
});

test('a public group is found, read, joined and left', async ({ demo, open }) => {
  const [owner, ana] = [await demo.signUp(), await demo.signUp()];
  await makeGroup(owner, [], { name: 'Llanfairpwllgwyngyllgogerychwyrndrobwll allotment holders', isPrivate: true });
  const group = await makeGroup(owner, [], { name: 'Sunday Riders', description: 'Easy loops, and always cake.' });
  await publish(owner, { text: 'Reservoir loop at 8:30', groupId: group.id });

  const page = await open(ana, '/app/groups');
  await expect(button(page, /allotment/)).toBeVisible();
  await checkScreen(page, 'groups');
  await page.getByRole('searchbox').fill('rid');
  await expect(button(page, /allotment/)).toHaveCount(0);
  await button(page, /Sunday Riders/).click();
  await expect(page.getByText('Reservoir loop at 8:30')).toBeVisible();
  await button(page, 'Join').click();
  await expect(page.getByText('Public · 2 members · Member')).toBeVisible();

  await button(page, 'More').click();
  await button(page, 'Leave group').click();
  await button(page, 'Leave').click();
  await page.getByRole('radio', { name: 'My groups' }).click();
  await expect(page.getByText('No group matches')).toBeVisible();
  expect((await ana.call('GET /groups/:id', about(group))).membership).toBe('none');
});
