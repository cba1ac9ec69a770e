import {
  createOrganisation,
  findText,
  press,
  SERVER,
  startApp,
  type,
} from './support';

test('a pasted invitation leads the only member out of their organisation and into the inviting one', async () => {
  const [org, { admin: founder, operator, viewer }] = await Promise.all([
    createOrganisation(),
    createOrganisation(),
  ]);
  for (const { id } of [operator, viewer])
    await founder.call('removeUser', { id });
  await org.draft({ reference: 'OURS' });
  await org.admin.call('inviteUser', { email: founder.email, role: 'viewer' });
  const { code } = await org.mailbox.nextMailTo(founder.email);
  await startApp();

  await press('Use a link from an e-mail');
  await type('Link', `${SERVER}/invitation?code=${code}`);
  await press('Continue');
  await findText('Sign in and join');
  await type('Password', founder.password);
  await press('Sign in and join');
  await press('Leave and join');
  await press('Leave');
  expect(await findText('OURS')).toBeTruthy();
});
