import type { SignedInDevice } from '@iep/domain';
import Bowser from 'bowser';

const LONGEST_USER_AGENT = 300;

/** What the app sends on a phone. Its system's own user agent names no device. */
const APP = /^IEP-Tracker\/\S+ \((iPhone|iPad|Android)\)$/;

/** Only this is kept of a user agent, and it holds none of the sender's own text. */
export function deviceOf(userAgent = ''): { deviceName: string; deviceKind: SignedInDevice['kind'] } {
  const phone = APP.exec(userAgent)?.[1];
  if (phone) return { deviceName: `The app on ${phone}`, deviceKind: phone === 'iPad' ? 'tablet' : 'phone' };
  const { browser, os, platform } = Bowser.parse(userAgent.slice(0, LONGEST_USER_AGENT) || 'unknown');
  const names = [
    Object.values(Bowser.BROWSER_MAP).find((name) => name === browser.name),
    Object.values(Bowser.OS_MAP).find((name) => name === os.name),
  ];
  return {
    deviceName: names.filter(Boolean).join(' on ') || 'Unknown device',
    deviceKind: platform.type === 'mobile' ? 'phone' : platform.type === 'tablet' ? 'tablet' : 'computer',
  };
}
