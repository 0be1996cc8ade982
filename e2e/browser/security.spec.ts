import { codeFrom } from '../../apps/server/src/auth/testing/authenticators';
import { startOpenIdProvider } from '../../apps/server/src/auth/testing/openid-provider';
import { spawnServer } from '../../apps/server/src/testing/spawn-server';
import { addStudent, signIn, signUp } from '../journeys/steps';
import { expectAccessible } from './axe';
import { expect, test } from './fixtures';

test('an authenticator guards both sign-ins, and a lost device is signed out', async ({ newPerson }) => {
  const teacher = await newPerson();
  await signUp(teacher);
  await addStudent(teacher);
  await teacher.press('Settings');
  await teacher.press(/^Sign-in and security/);
  await teacher.press(/^Set up an authenticator app/);
  await teacher.press('Continue');
  const key = (await teacher.page.getByText(/^([A-Z2-7]{4}\s*){8}$/).innerText()).replace(/\s/g, '');
  await expectAccessible(teacher);
  await teacher.type('6-digit code from the app', codeFrom(key));
  await teacher.press('Turn on');
  const [download] = await Promise.all([teacher.page.waitForEvent('download'), teacher.press('Save file')]);
  const codes = String(await (await download.createReadStream()).toArray()).match(/(\w{4}-){5}\w{4}/g);
  expect(codes).toHaveLength(10);
  await teacher.press('I’ve saved them');

  const asParent = await newPerson({ email: teacher.email, locale: 'es-US' });
  await asParent.page.goto('/family');
  await asParent.type('Correo electrónico', teacher.email);
  await asParent.press('Enviarme un código');
  await asParent.type('Código', await asParent.emailedCode());
  await asParent.press('Iniciar sesión');
  await asParent.type('Código de autenticación o de recuperación', codeFrom(key, 1));
  await asParent.press('Iniciar sesión');
  await asParent.see('No hay informes compartidos con usted');

  const atHome = await newPerson({ email: teacher.email });
  await signIn(atHome);
  await atHome.press('Use a recovery code');
  await atHome.type('Recovery code', codes[0]);
  await atHome.press('Sign in');
  await atHome.see(/^Sam K\./);
  await atHome.page.goto('/security');
  await atHome.see('9 codes left');
  await atHome.press('Sign out all other devices');
  await atHome.press('Sign them out');
  await atHome.notSee(/Last used/);

  await teacher.page.goto('/');
  await teacher.see('Email me a code');
});

test('Google signs someone in from another site, and brings them back to their link', async ({
  visit,
  faults,
}) => {
  const google = await startOpenIdProvider('google');
  const server = await spawnServer({ env: google.env });
  try {
    google.register(server.url);
    const teacher = await visit(server);
    google.person = { sub: 'one', email: teacher.email, email_verified: true, hd: 'school.example' };
    await teacher.page.goto('/help');
    await teacher.see('Continue with Google');
    await teacher.notSee('Continue with Microsoft');
    await teacher.press('Continue with Google');
    await teacher.page.getByRole('link', { name: 'Cancel' }).click();
    await teacher.see(/^That sign-in was not completed/);

    await teacher.press('Continue with Google');
    await teacher.page.getByRole('link', { name: 'Choose this account' }).click();
    await teacher.type('Your name', 'Dana Rivera');
    await teacher.press('Continue');
    await teacher.see('Common questions');
    await expect(teacher.page).toHaveURL(`${server.url}/help`);

    // Google's word is not enough to change how this account signs in.
    await teacher.page.goto('/security');
    await teacher.press(/^Set up an authenticator app/);
    await teacher.press('Continue');
    await teacher.press('Email me a code');
    await teacher.type('Code', await teacher.emailedCode());
    await teacher.press('Continue');
    await teacher.see('Copy key');
    expect(faults.splice(0).filter((fault) => !fault.startsWith(google.issuer))).toEqual([]);
  } finally {
    await Promise.all([server.stop(), google.stop()]);
  }
});
