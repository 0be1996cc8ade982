import { knownServers } from '@/platform/known-servers';
import { namesServer, readServerLink } from '@/platform/server-address';
import { serverChoice } from './choice';

async function pathOnThisServer(link: string): Promise<string | null> {
  const { server, path } = readServerLink(link);
  return server === (await knownServers())[0] ? path : null;
}

/**
 * Sees each link before the router does, which would drop its host and so hand one server's invite to
 * another. A link to another server opens nothing until the user has agreed to go there.
 */
export function redirectSystemPath({ path: link, initial }: { path: string; initial: boolean }) {
  if (!namesServer(link)) return link;
  return pathOnThisServer(link)
    .catch(() => null)
    .then((path) => {
      if (path === null) serverChoice.ask(link);
      return path ?? (initial ? '/' : null);
    });
}
