import { describe, expect, it } from 'vitest';
import { codeFrom } from '../auth/testing/authenticators';
import { holdNextReply } from './testing/networks';
import { openSchool } from './testing/school';

const school = openSchool();

describe.each(['token', 'cookie'])('a device with a %s', (sessionKind) => {
  it('wipes its records when signed out from another, and keeps unsent entries for their author', async () => {
    const { app, device, sam, email, userId } = await school.aTeacher('Samwise', sessionKind);
    device.hasNetwork = false;
    await sam.record(app, 7);
    await device.settled();
    const { app: laptop } = await school.aDevice(email);
    const [, lost] = (await laptop.actions().readSecurity()).devices;
    await laptop.actions().signOutDevice(lost.id);

    device.hasNetwork = true;
    await app.refresh();
    await device.settled();
    expect(app.session.get().status).toBe('signed-out');
    expect([await device.disk.names(`cache/${userId}`), await school.scoresOf(sam)]).toEqual([[], []]);

    await school.signIn(app, email);
    await app.refresh();
    expect(await school.scoresOf(sam)).toEqual([7]);
  });

  it('keeps its records and drafts when another turns on an authenticator, and then needs its code', async () => {
    const { app, sam, email } = await school.aTeacher('Sam', sessionKind);
    app.workspace().drafts.set('note', 'Half a sentence', sam.id);
    const { app: laptop } = await school.aDevice(email);
    const { key } = await laptop.actions().newAuthenticatorKey();
    await laptop.actions().turnOnAuthenticator({ code: codeFrom(key) });

    const asked = await school.signIn(app, email);
    await app.refresh();
    expect([app.view().sync.state, app.entries(sam.id)]).toEqual(['expired', []]);
    await app.auth.finishSignIn({ ...asked, code: codeFrom(key, 1) });
    await app.refresh();
    expect([app.view().sync.state, app.workspace().drafts.get('note')]).toEqual([
      'online',
      'Half a sentence',
    ]);
    expect((await app.actions().readSecurity()).devices).toHaveLength(2);
  });

  it('ignores a late word that an earlier sign-in was signed out', async () => {
    const { app, device, email } = await school.aTeacher('Sam', sessionKind);
    await (await school.aDevice(email)).app.actions().signOutOtherDevices();
    const held = holdNextReply(device, ({ path }) => path.endsWith('/security'));
    const reading = app.actions().readSecurity();
    await held.answered;
    await school.signIn(app, email);
    held.release();
    await expect(reading).rejects.toMatchObject({ code: 'signed_out' });
    expect(app.session.get().status).toBe('signed-in');
  });
});
