import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { require as requireTypeScript } from 'tsx/cjs/api';

/** Starts the real server once for all the tests. They run in other processes, so they reach it by HTTP. */
export default async function startServer() {
  const { spawnServer } = requireTypeScript('../../../server/src/testing/spawn-server.ts', import.meta.url);
  const { spawnShop } = requireTypeScript(
    '../../../server/src/billing/stripe/testing/spawn-shop.ts',
    import.meta.url,
  );
  const servers = {};
  /** Any other school's server starts when a test first names it. */
  const serverOf = (school) => (servers[school] ??= school === 'shop' ? spawnShop() : spawnServer());
  async function answer(request) {
    const [, school, name] = request.url.split('/');
    const server = await serverOf(school);
    return name === 'url' ? server.url : server[name](...(await json(request)));
  }
  const backstage = createServer((request, response) => {
    // A kept connection can time out unnoticed while Jest compiles, and then fails the next request.
    response.setHeader('Connection', 'close');
    answer(request).then(
      (result) => response.end(result),
      (error) => response.writeHead(500).end(error.message),
    );
  });
  await once(backstage.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_SERVER_URL = (await serverOf('main')).url;
  process.env.TEST_BACKSTAGE_URL = `http://127.0.0.1:${backstage.address().port}`;
  globalThis.stopServer = () => {
    backstage.close().closeAllConnections();
    return Promise.all(Object.values(servers).map(async (server) => (await server).stop()));
  };
}
