import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from './testing/app';
import { codeFor, newEmail } from './testing/inbox';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

it('signs in with an emailed code, and is still signed in after a restart', async () => {
  const email = newEmail();
  const app = await launchApp();
  await type('Email', email);
  await press('Email me a code');
  await type('Code', await codeFor(email));
  await press('Sign in');
  await type('Your name', 'Dana Rivera');
  await press('Continue');
  expect(await screen.findByText('No students yet')).toBeOnTheScreen();

  await app.unmount();
  await launchApp();
  expect(await screen.findByText('No students yet')).toBeOnTheScreen();
});
