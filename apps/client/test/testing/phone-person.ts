import { execFileSync } from 'node:child_process';
import { localNoonOf } from '@iep/domain';

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { launchApp } from './app';
import { codeFor, newEmail } from './inbox';
import { datePicker, RNCDatePicker } from './native/date-picker';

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

/** Starts the app, and drives it as `Person` in the journeys describes. */
export async function phonePerson() {
  const email = newEmail();
  await launchApp();
  return {
    email,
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
