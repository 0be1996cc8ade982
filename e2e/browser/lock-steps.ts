import { signInAgain } from '../journeys/steps';

export const PIN = '482915';

/** From the offer above the tabs, soon after a sign-in. */
export async function setPin(person) {
  await person.press('Set a PIN');
  await person.type('New PIN', PIN);
  await person.type('New PIN again', PIN);
  await person.press('Save PIN');
  await person.see('PIN saved');
}

export async function enterPin(person, pin = PIN) {
  await person.type('PIN', pin);
  await person.press('Unlock');
}

/** As someone with no PIN does. */
export async function unlockBySignIn(person) {
  await person.see('Locked');
  await signInAgain(person);
  await person.notSee('Locked');
}
