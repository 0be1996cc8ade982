import { addStudent, signIn, signUp } from '../journeys/steps';
import { expect, test } from './fixtures';

async function signOut(person) {
  await person.press('Settings');
  await person.press('Sign out');
  await person.see('Sign out?');
  await person.press('Sign out');
  await person.see('Email me a code');
}

async function signInWith(person, password) {
  await person.type('Email', person.email);
  await person.type('Password', password);
  await person.press('Sign in');
}

test('a bad address and a wrong code are named beside their fields', async ({ newPerson }) => {
  const teacher = await newPerson();
  await teacher.type('Email', 'dana at school');
  await teacher.press('Email me a code');
  await expect(teacher.input('Email')).toHaveAccessibleDescription('Enter an address like name@school.org.');
  await expect(teacher.input('Email')).toBeFocused();

  await teacher.type('Email', teacher.email);
  await teacher.press('Email me a code');
  const code = await teacher.emailedCode();
  await teacher.type('Code', code === '000000' ? '111111' : '000000');
  await teacher.press('Sign in');
  await expect(teacher.input('Code')).toHaveAccessibleDescription(/code/);
  await teacher.type('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await teacher.press('Sign in');
  await teacher.see('Welcome');
});

test('a password is set in Settings, used, and reset when forgotten', async ({ newPerson }) => {
  const teacher = await newPerson();
  await signUp(teacher);
  await teacher.press('Settings');
  await teacher.press(/^Sign-in and security/);
  await teacher.press('Set a password');
  await teacher.press('Email me a code');
  await teacher.type('Code', await teacher.emailedCode());
  await teacher.type('New password', 'short');
  await teacher.press('Save password');
  await expect(teacher.input('New password')).toHaveAccessibleDescription('Use at least 10 characters.');
  await teacher.type('New password', 'purple crayon box');
  await teacher.press('Save password');
  await teacher.press('Change password');
  await teacher.type('Current password', 'purple crayon box');
  await teacher.type('New password', 'teacher12345');
  await teacher.press('Save password');
  await expect(teacher.input('New password')).toHaveAccessibleDescription(/too easy to guess/);
  await teacher.press('Close');
  await teacher.press('Back');

  await signOut(teacher);
  await teacher.press('Use a password');
  await signInWith(teacher, 'purple crayon box');
  await teacher.see('No students yet');
  await signOut(teacher);

  await teacher.press('Use a password');
  await teacher.press('Forgot password');
  await teacher.type('Email', teacher.email);
  await teacher.press('Email me a reset code');
  await teacher.type('Code', await teacher.emailedCode());
  await teacher.type('New password', 'green marker cap');
  await teacher.press('Save password');
  await signOut(teacher);

  await teacher.press('Use a password');
  await signInWith(teacher, 'purple crayon box');
  await expect(teacher.input('Password')).toHaveAccessibleDescription(/password/);
});

test('without email, the page points to the terminal, where the code is', async ({ visit, demoServer }) => {
  const teacher = await visit(demoServer);
  await teacher.type('Email', teacher.email);
  await teacher.press('Email me a code');
  await teacher.see(/Look in the terminal/);
  await expect.poll(demoServer.output).toContain(teacher.email);
  await teacher.type('Code', demoServer.output().match(new RegExp(`${teacher.email}: (\\d+)`))[1]);
  await teacher.press('Sign in');
  await teacher.see('Welcome');
});

test('with no server, sign-in says that it cannot be reached', async ({ newPerson }) => {
  const teacher = await newPerson();
  await teacher.type('Email', teacher.email);
  await teacher.page.context().setOffline(true);
  await teacher.press('Email me a code');
  await teacher.see(/^Can’t reach sign-in/);
});

test('a link survives signing in, and shows nothing to anyone else', async ({ newPerson }) => {
  const teacher = await newPerson();
  await signUp(teacher);
  await addStudent(teacher);
  await teacher.press(/^Sam K\./);
  await teacher.see('No goals yet');
  await expect(teacher.page).toHaveURL(/students/);
  const link = teacher.page.url();

  const atHome = await newPerson({ email: teacher.email });
  await atHome.page.goto(link);
  await signIn(atHome);
  await atHome.see('Add goal');

  const stranger = await newPerson();
  await stranger.page.goto(link);
  await signUp(stranger);
  await stranger.see('Student not found');
  await stranger.notSee(/Sam/);
});
