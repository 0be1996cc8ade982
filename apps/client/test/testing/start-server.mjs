import { once } from 'node:events';
import { createServer } from 'node:http';
import { require as requireTypeScript } from 'tsx/cjs/api';

/** Starts the real server once for all the tests. They run in other processes, so codes reach them by HTTP. */
export default async function startServer() {
  const { spawnServer } = requireTypeScript('../../../server/src/testing/spawn-server.ts', import.meta.url);
  const server = await spawnServer();
  const inbox = createServer((request, response) =>
    server.codeFor(decodeURIComponent(request.url.slice(1))).then(
      (code) => response.end(code),
      (error) => response.writeHead(404).end(error.message),
    ),
  );
  await once(inbox.listen(0, '127.0.0.1'), 'listening');
  process.env.EXPO_PUBLIC_SERVER_URL = server.url;
  process.env.TEST_INBOX_URL = `http://127.0.0.1:${inbox.address().port}`;
  globalThis.stopServer = () => {
    inbox.close().closeAllConnections();
    return server.stop();
  };
}
