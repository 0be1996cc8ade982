import which from 'which';

const PROGRAMS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export const NO_BROWSER =
  'Chromium was not found. Install Chromium or Chrome, or set CHROME_BIN to its program.';

export function findBrowser() {
  const candidates = process.env.CHROME_BIN ? [process.env.CHROME_BIN] : PROGRAMS;
  return candidates.map((program) => which.sync(program, { nothrow: true })).find(Boolean);
}
