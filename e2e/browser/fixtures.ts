import { test as base, expect } from '@playwright/test';
import { spawnServer } from '../../apps/server/src/testing/spawn-server';
import { browserPerson } from './browser-person';

const serverFixture = (options) => [
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async ({}, provide) => {
    const server = await spawnServer(options);
    await provide(server);
    await server.stop();
  },
  { scope: 'worker', timeout: 120_000 },
];

export const LAPTOP = { width: 1366, height: 768 };

/**
 * Each person has a browser profile of their own. A script error, a request to another host, or anything that the
 * content security policy stops fails the test.
 */
export const test = base.extend({
  server: serverFixture({}),
  demoServer: serverFixture({ demo: true }),

  // eslint-disable-next-line no-empty-pattern -- As above.
  async faults({}, provide) {
    const faults = [];
    await provide(faults);
    expect(faults).toEqual([]);
  },

  async visit({ browser, viewport, colorScheme, faults }, provide) {
    const contexts = [];
    await provide(async (server, { email, ...options } = {}) => {
      const context = await browser.newContext({ viewport, colorScheme, baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(fault.error().message));
      // The console also hears from workers. The event also fires for an eval whose error is caught.
      context.on('console', (message) => {
        if (/Content.Security.Policy/.test(message.text())) faults.push(message.text());
      });
      await context.addInitScript(() =>
        addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI, sourceFile }) =>
          console.error(
            `Content Security Policy: ${effectiveDirective} stopped ${blockedURI} in ${sourceFile}`,
          ),
        ),
      );
      context.on('request', (request) => {
        if (/^https?:/.test(request.url()) && !request.url().startsWith(server.url))
          faults.push(request.url());
      });
      const page = await context.newPage();
      await page.goto('/');
      return browserPerson(page, server, email);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  newPerson: ({ visit, server }, provide) => provide((options) => visit(server, options)),
});

export { expect };
