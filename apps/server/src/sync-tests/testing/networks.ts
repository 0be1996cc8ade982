/** Ways in which a network goes wrong, to assign to a test device's `network`. */
export const working = (request, deliver) => deliver(request);

export const isEntryWrite = ({ path }) => path.includes('/entries/');
export const isRecordFetch = ({ path }) => path.includes('/changes');
export const isCaseloadFetch = ({ path }) => path.endsWith('/caseload');

/** The server acts on each request, but its answer never arrives. */
export async function losingReplies(request, deliver) {
  await deliver(request);
  throw new TypeError('Network request failed');
}

export const signInPage = async () => new Response('<h1>Welcome to the school Wi-Fi</h1>');

export const failingWith = (status, code) => async () =>
  Response.json({ error: { code, message: 'Try again later.' } }, { status });

export const only = (matches, network) => (request, deliver) =>
  (matches(request) ? network : working)(request, deliver);

/** Lets the next matching request reach the server, and holds back its reply until `release`. */
export function holdNextReply(device, matches) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const answered = new Promise((resolve) => {
    device.network = only(matches, async (request, deliver) => {
      device.network = working;
      const reply = await deliver(request);
      resolve();
      await released;
      return reply;
    });
  });
  return { answered, release };
}

export const down = () => Promise.reject(new TypeError('Network request failed'));

/** The first matching request loses its reply, and then all is well. */
export function loseNextReply(device, matches) {
  device.network = only(matches, (request, deliver) => {
    device.network = working;
    return losingReplies(request, deliver);
  });
}
