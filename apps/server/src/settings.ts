import { isIP, isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { PROVIDERS, type Provider } from '@iep/domain';
import envPaths from 'env-paths';
import * as v from 'valibot';
import { LOG_FORMATS, type LogFormat } from './log';
import { StripeEnvironment, stripeSettingsOf, type StripeSettings } from './billing/stripe/settings';
import { StartupError } from './startup-error';
import { AppLinkSettings } from './website/app-links';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** Without it, sign-in codes are printed in the terminal, and invites are not emailed. */
  mail?: { url: string; from: string };
  publicUrl?: URL;
  /** Keys emailed codes and authenticators from outside the database. */
  secretKey?: string;
  /** Whether staff must have an authenticator. */
  requiresAuthenticator?: boolean;
  providers?: Partial<Record<Provider, { id: string; secret: string; issuer: string }>>;
  /** Requests in five minutes from one sign-in or link. */
  requestLimit?: number;
  /** Without it, subscribing takes no money. */
  stripe?: StripeSettings;
  /** Plain text if absent. */
  logFormat?: LogFormat;
  logsRequests?: boolean;
  appLinks?: AppLinkSettings;
}

const UrlOf = (protocols: string[], example: string) =>
  v.pipe(
    v.string(),
    v.check(
      (text) => URL.canParse(text) && protocols.includes(new URL(text).protocol),
      `must look like ${example}`,
    ),
  );

const TrueOrFalse = v.pipe(
  v.picklist(['true', 'false'], 'must be true or false'),
  v.transform((text) => text === 'true'),
);

const PORT_RULE = 'must be a number from 0 to 65535';
const Listening = v.object({
  PORT: v.pipe(
    v.optional(v.string(), '8080'),
    v.digits(PORT_RULE),
    v.transform(Number),
    v.maxValue(65535, PORT_RULE),
  ),
  HOST: v.pipe(
    v.optional(v.string(), '127.0.0.1'),
    v.check(
      (host) => isIP(host) !== 0 || /^[\w.-]+$/.test(host),
      'must be an IP address or a host name, with no port',
    ),
  ),
});

const Store = v.object({
  DATA_DIR: v.optional(v.string(), () => envPaths('iep-tracker', { suffix: '' }).data),
  DATABASE_URL: v.optional(
    v.pipe(
      v.string(),
      // Not parsed as a URL, since the driver also takes several hosts.
      v.regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
    ),
  ),
});

const Issuer = (usual: string) =>
  v.pipe(
    v.optional(v.string(), usual),
    v.check((text) => {
      const url = URL.canParse(text) ? new URL(text) : null;
      return url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(url.hostname));
    }, `must look like ${usual}`),
  );

const SigningIn = v.object({
  SECRET_KEY: v.optional(v.pipe(v.string(), v.minLength(32, 'must be at least 32 random characters'))),
  REQUIRE_AUTHENTICATOR: v.optional(TrueOrFalse),
  GOOGLE_CLIENT_ID: v.optional(v.string()),
  GOOGLE_CLIENT_SECRET: v.optional(v.string()),
  GOOGLE_ISSUER: Issuer('https://accounts.google.com'),
  MICROSOFT_CLIENT_ID: v.optional(v.string()),
  MICROSOFT_CLIENT_SECRET: v.optional(v.string()),
  MICROSOFT_ISSUER: Issuer('https://login.microsoftonline.com/organizations/v2.0'),
});

const Environment = v.object({
  ...Listening.entries,
  ...Store.entries,
  ...SigningIn.entries,
  LOG_FORMAT: v.optional(v.picklist(LOG_FORMATS, 'must be text or json')),
  LOG_REQUESTS: v.optional(TrueOrFalse),
  SMTP_URL: v.optional(UrlOf(['smtp:', 'smtps:'], 'smtps://user:password@mail.school.org')),
  REQUEST_LIMIT: v.optional(
    v.pipe(v.string(), v.regex(/^[1-9]\d*$/, 'must be a whole number above 0'), v.transform(Number)),
  ),
  MAIL_FROM: v.optional(v.pipe(v.string(), v.rfcEmail('must be an email address'))),
  PUBLIC_URL: v.optional(
    v.pipe(
      UrlOf(['http:', 'https:'], 'https://iep.school.org'),
      v.transform((text) => new URL(text)),
      v.check((url) => url.href === `${url.origin}/`, 'must have no path, like https://iep.school.org'),
    ),
  ),
});

/** Names every wrong setting at once, and never repeats a value, which may hold a password. */
function read<Schema extends v.GenericSchema>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
  mismatches: string[] = [],
): v.InferOutput<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = v.safeParse(schema, given, { abortPipeEarly: true });
  if (result.success && mismatches.length === 0) return result.output;
  const wrong = result.issues?.map((issue) => `${v.getDotPath(issue)} ${issue.message}.`) ?? [];
  throw new StartupError([...wrong, ...mismatches].join('\n'));
}

/** Runs every reader, so that the mistakes of one do not hide another's. */
function readTogether<Results extends unknown[]>(
  ...readers: { [At in keyof Results]: () => Results[At] }
): Results {
  const problems: string[] = [];
  const results = readers.map((reader) => {
    try {
      return reader();
    } catch (error) {
      if (!(error instanceof StartupError)) throw error;
      problems.push(error.message);
      return undefined;
    }
  });
  if (problems.length > 0) throw new StartupError(problems.join('\n'));
  return results as Results;
}

export const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);

const prefixOf = (provider: Provider) => provider.toUpperCase() as Uppercase<Provider>;

/** What settings need of each other. It reads them as given, so that a mistake in one hides no other. */
function* mismatchesIn(env: NodeJS.ProcessEnv): Generator<string> {
  const { HOST, PUBLIC_URL = '', SMTP_URL } = env;
  const url = URL.canParse(PUBLIC_URL) ? new URL(PUBLIC_URL) : null;
  const hasPublicName = url?.hostname && !isLoopback(url.hostname);
  if (hasPublicName || (HOST && v.is(Listening.entries.HOST, HOST) && !isLoopback(HOST))) {
    const cause = `${hasPublicName ? 'PUBLIC_URL' : 'HOST'} opens the server to other computers`;
    if (url?.protocol !== 'https:')
      yield `${cause}, so PUBLIC_URL must be the https address of a proxy in front of it.`;
    if (!SMTP_URL) yield `${cause}, so SMTP_URL must be set to email sign-in codes.`;
  }
  for (const name of PROVIDERS.map(prefixOf)) {
    if (Boolean(env[`${name}_CLIENT_ID`]) !== Boolean(env[`${name}_CLIENT_SECRET`]))
      yield `Set both ${name}_CLIENT_ID and ${name}_CLIENT_SECRET, or neither.`;
  }
}

function signInSettings(
  given: v.InferOutput<typeof SigningIn>,
): Pick<Settings, 'secretKey' | 'requiresAuthenticator' | 'providers'> {
  const providers: Settings['providers'] = {};
  for (const provider of PROVIDERS) {
    const name = prefixOf(provider);
    const [id, secret] = [given[`${name}_CLIENT_ID`], given[`${name}_CLIENT_SECRET`]];
    if (id && secret) providers[provider] = { id, secret, issuer: given[`${name}_ISSUER`] };
  }
  return { secretKey: given.SECRET_KEY, requiresAuthenticator: given.REQUIRE_AUTHENTICATOR, providers };
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const [given, stripe, appLinks] = readTogether(
    () => read(Environment, env, [...mismatchesIn(env)]),
    () => stripeSettingsOf(read(StripeEnvironment, env)),
    () => read(AppLinkSettings, env),
  );
  const { PORT, HOST, DATA_DIR, DATABASE_URL, SMTP_URL, MAIL_FROM, REQUEST_LIMIT, PUBLIC_URL } = given;
  const hasPublicName = PUBLIC_URL !== undefined && !isLoopback(PUBLIC_URL.hostname);
  // A server that others use is read by a log collector, and one on this computer by the person who started it.
  const logFormat = given.LOG_FORMAT ?? (hasPublicName ? 'json' : 'text');
  const from = MAIL_FROM ?? `no-reply@${hasPublicName ? PUBLIC_URL.hostname : 'localhost'}`;
  return {
    port: PORT,
    host: HOST,
    dataDir: resolve(DATA_DIR),
    databaseUrl: DATABASE_URL,
    mail: SMTP_URL ? { url: SMTP_URL, from } : undefined,
    publicUrl: PUBLIC_URL,
    ...signInSettings(given),
    requestLimit: REQUEST_LIMIT,
    logFormat,
    logsRequests: given.LOG_REQUESTS ?? logFormat === 'json',
    stripe,
    appLinks,
  };
}

export type StoreSettings = Pick<Settings, 'dataDir' | 'databaseUrl'>;

/** The operator's commands read only where the records are. */
export function readStoreSettings(env: NodeJS.ProcessEnv): StoreSettings {
  const { DATA_DIR, DATABASE_URL } = read(Store, env);
  return { dataDir: resolve(DATA_DIR), databaseUrl: DATABASE_URL };
}

/** The demo reads only where to listen, so it cannot touch real data or send mail. */
export function readDemoSettings(env: NodeJS.ProcessEnv, dataDir: string): Settings {
  const { PORT, HOST } = read(Listening, env);
  return { port: PORT, host: HOST, dataDir };
}

/** The address that people open, given the port that the server was given. */
export function urlOf({ host, publicUrl }: Settings, port: number): string {
  if (publicUrl) return publicUrl.origin;
  if (['127.0.0.1', '0.0.0.0', '::'].includes(host)) return `http://localhost:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}
