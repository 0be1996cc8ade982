export interface ServerLink {
  /** Such as `https://iep.school.org`. */
  server: string;
  /** What to open there: an invite, a recording link, or `/`. */
  path: string;
}

const APP_LINK = /^iep-tracker:\/*([^?#]*)\?server=([^&#]+)(#.*)?$/i;
const OPENS = /^\/((family\/)?invite\/[\w-]+|link#[\w-]+)$/;
/** Plain letters only, so that no name can pass for another. Short enough to name a file. */
const HOST = /^[a-z\d][a-z\d.-]{0,200}$/;

const NOT_AN_ADDRESS = 'Enter the address of your school’s IEP Tracker website, such as iep.school.org.';
const NOT_SECURE = 'The address must start with https://, so that records can’t be read on the way.';

const pathOf = (path: string) => (OPENS.test(path) ? path : '/');

function urlOf(text: string): URL {
  const address = text.includes('://') ? text : `https://${text}`;
  // With an @, the start of an address could name one server and lead to another.
  if (/^https?:\/\/[!-?A-~]+$/i.test(address) && URL.canParse(address)) {
    const url = new URL(address);
    if (url.protocol === 'http:' && !__DEV__) throw new Error(NOT_SECURE);
    if (HOST.test(url.hostname)) return url;
  }
  throw new Error(NOT_AN_ADDRESS);
}

/** Reads a typed address, a link to the website, or the website's link to the app. Its errors are fit to show. */
export function readServerLink(text: string): ServerLink {
  const [, appPath, server, secret = ''] = APP_LINK.exec(text.trim()) ?? [];
  if (server !== undefined) {
    const named = new URLSearchParams(`server=${server}`).get('server') ?? '';
    return { server: urlOf(named).origin, path: pathOf(`/${appPath}${secret}`) };
  }
  const { origin, pathname, hash } = urlOf(text.trim());
  return { server: origin, path: pathOf(pathname.replace(/\/$/, '') + hash) };
}

export const namesServer = (link: string): boolean => /^https:|^iep-tracker:[^#]*[?&]server=/i.test(link);

/** As people are shown it. */
export const hostOf = (server: string): string => server.replace('https://', '');
