import { Hono } from 'hono';
import * as v from 'valibot';

/** Names the phone apps that may open this site's invite links. */
export const AppLinkSettings = v.pipe(
  v.object({
    IOS_APP_ID: v.optional(
      v.pipe(v.string(), v.regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must look like ABCDE12345.org.ieptracker.app')),
    ),
    ANDROID_APP_ID: v.optional(
      v.pipe(v.string(), v.regex(/^\w+(\.\w+)+$/, 'must look like org.ieptracker.app')),
    ),
    ANDROID_CERT_SHA256: v.optional(
      v.pipe(
        v.string(),
        v.transform((text) => text.toUpperCase().split(/\s*,\s*/)),
        v.check(
          (prints) => prints.every((print) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(print)),
          'must be SHA-256 fingerprints like 14:6D:E9:…, with commas between them',
        ),
      ),
    ),
  }),
  v.forward(
    v.check(
      ({ ANDROID_APP_ID, ANDROID_CERT_SHA256 }) => !ANDROID_APP_ID === !ANDROID_CERT_SHA256,
      'and ANDROID_CERT_SHA256 must both be set, or neither',
    ),
    ['ANDROID_APP_ID'],
  ),
);
export type AppLinkSettings = v.InferOutput<typeof AppLinkSettings>;

/** Android takes this list from the app, in apps/client/app.config.js. */
const OPENED_IN_APP = ['/connect', '/invite/*', '/family/invite/*'];

/** What iOS and Android fetch before they let an app open a site's links. */
export function appLinks({ IOS_APP_ID, ANDROID_APP_ID, ANDROID_CERT_SHA256 }: AppLinkSettings = {}): Hono {
  const components = OPENED_IN_APP.map((path) => ({ '/': path }));
  const target = {
    namespace: 'android_app',
    package_name: ANDROID_APP_ID,
    sha256_cert_fingerprints: ANDROID_CERT_SHA256,
  };
  return new Hono()
    .get('/apple-app-site-association', (http) =>
      IOS_APP_ID
        ? http.json({ applinks: { details: [{ appIDs: [IOS_APP_ID], components }] } })
        : http.text('IOS_APP_ID is not set.', 404),
    )
    .get('/assetlinks.json', (http) =>
      ANDROID_APP_ID
        ? http.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }])
        : http.text('ANDROID_APP_ID is not set.', 404),
    );
}
