import type { StudentRecord } from '@iep/domain';
import { SINGLE_FACES } from '@iep/report';
import type { FontName } from '@iep/report/pdf';
import { ENTRY_SCRIPT } from './first-load.web';

const isSupported = !__DEV__ && 'serviceWorker' in navigator;

/** The fonts that the service worker keeps only once they are asked for. */
const LARGE_FONTS = ['han', 'korean', 'emoji'] as const;

const scanned = new WeakSet<StudentRecord>();
const needed = new Set<FontName>();
const asked = new Set<FontName>();

function fetchNeededFonts() {
  if (!navigator.serviceWorker.controller || !navigator.onLine) return;
  for (const name of needed) {
    if (asked.has(name)) continue;
    asked.add(name);
    import('./report-fonts').then(({ loadFont }) => loadFont(name)).catch(() => asked.delete(name));
  }
}

if (isSupported) {
  navigator.serviceWorker.addEventListener('controllerchange', fetchNeededFonts);
  // Held until the tab closes. The service worker keeps this build's files for as long as it is.
  void navigator.locks.request(
    `iep-tracker/script${ENTRY_SCRIPT}`,
    { mode: 'shared' },
    () => new Promise(() => undefined),
  );
}

/** Has the browser fetch and keep the whole website. If that fails, it still works online. */
export function keepSiteOffline(): void {
  if (isSupported && navigator.onLine) navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}

/** Fetches the fonts that these students' reports will need, while there is a network. */
export function keepFontsFor(records: StudentRecord[]): void {
  if (!isSupported) return;
  for (const record of records.filter((each) => !scanned.has(each))) {
    scanned.add(record);
    const notes = record.entries.map(({ note, voidReason }) => (note ?? '') + (voidReason ?? '')).join('');
    const text = JSON.stringify({ ...record, entries: notes });
    for (const name of LARGE_FONTS) if (SINGLE_FACES[name].test(text)) needed.add(name);
  }
  fetchNeededFonts();
}
