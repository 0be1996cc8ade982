import { execFileSync } from 'node:child_process';
import { localNoonOf } from '@iep/domain';

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { launchApp } from './app';
import { codeFor, mailFor, newEmail } from './backstage';
import { datePicker, RNCDatePicker } from './native/date-picker';
import { phone } from './phone';

// The presets turn every asset into the same number, and have no web view.
jest.mock('@/platform/report-fonts', () => ({
  loadFont: async (name) =>
    new Uint8Array(
      jest.requireActual('node:fs').readFileSync(require.resolve(`@iep/report/fonts/${name}.ttf`)),
    ),
}));
jest.mock('@/ui/pdf/PdfWebView', () => 'PdfWebView');
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${name}Picker`,
    () => RNCDatePicker,
  );
}

const PRESSABLE = /^(button|link|radio|checkbox)$/;

// An open dialog comes last, and covers the rest.
const control = async (name) =>
  (await screen.findAllByRole(PRESSABLE, { name, disabled: false, busy: false })).at(-1);
const press = async (name) => fireEvent.press(await control(name));
const firstText = async (words) => (await screen.findAllByText(words))[0];

async function chooseDate(label, date) {
  const chosen = localNoonOf(date);
  datePicker.choice = chosen;
  await press(new RegExp(`^${label}:`));
  if (Platform.OS === 'ios') {
    await fireEvent(await screen.findByTestId('date-picker'), 'change', {
      nativeEvent: { timestamp: +chosen },
    });
    await press('Done');
  }
  await control(`${label}: ${chosen.toLocaleDateString('en-US', { dateStyle: 'medium' })}`);
}

/** Only one app can run at a time, so each person's phone is put away while another's is in use. */
export function phonePeople() {
  const putAway = new Map();
  let inUse;
  async function openApp(email) {
    if (inUse) {
      await inUse.app.unmount();
      putAway.set(inUse.email, phone.putAway());
    }
    putAway.get(email)?.();
    const app = await launchApp();
    inUse = { email, app };
  }
  return async function newPerson() {
    const email = newEmail();
    await openApp(email);
    return { ...person(email), openApp: () => openApp(email) };
  };
}

/** Drives the running app as `Person` in the journeys describes. */
export function person(email) {
  return {
    email,
    lastEmail: () => mailFor(email),
    setOnline: async (online) => phone.setConnected(online),
    async stateOf(name) {
      if (screen.queryByRole(PRESSABLE, { name, disabled: true })) return 'disabled';
      return screen.queryByRole(PRESSABLE, { name }) ? 'enabled' : 'absent';
    },
    emailedCode: () => codeFor(email),
    press,
    type: async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text),
    chooseDate,
    see: async (words) => void (await firstText(words)),
    notSee: (words) => waitFor(() => expect(screen.queryAllByText(words)).toHaveLength(0)),
    async styleOf(words) {
      const { fontWeight, fontStyle } = StyleSheet.flatten((await firstText(words)).props.style);
      return { bold: fontWeight === '700', italic: fontStyle === 'italic' };
    },
    async field(label) {
      const { props } = await screen.findByLabelText(label);
      const [message] = screen.container.queryAll((node) => node.props.id === props['aria-describedby']);
      return { value: props.value, message: message ? within(message).getByText(/./).props.children : '' };
    },
    async readPdf() {
      const [webView] = (await screen.findByTestId('pdf-pages')).children;
      const reader = ['--import', 'tsx', require.resolve('./read-pdf.mjs')];
      return JSON.parse(
        execFileSync(process.execPath, reader, { input: webView.props.base64, encoding: 'utf8' }),
      );
    },
  };
}
