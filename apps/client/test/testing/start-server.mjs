import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { require as requireTypeScript } from 'tsx/cjs/api';

/** Starts the real server once for all the tests. They run in other processes, so they reach it by HTTP. */
export default async function startServer() {
  const { spawnServer } = requireTypeScript('../../../server/src/testing/spawn-server.ts', import.meta.url);
  const server = await spawnServer();
  const backstage = createServer(async (request, response) =>
    Promise.resolve(server[request.url.slice(1)](...(await json(request)))).then(
      (result) => response.end(result),
      (error) => response.writeHead(500).end(error.message),
    ),
  );
  await once(backstage.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_SERVER_URL = server.url;
  process.env.TEST_BACKSTAGE_URL = `http://127.0.0.1:${backstage.address().port}`;
  globalThis.stopServer = () => {
    backstage.close().closeAllConnections();
    return server.stop();
  };
}
