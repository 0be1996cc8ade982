import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { addAuthenticator } from '../../auth/testing/authenticators';
import { startOpenIdProvider } from '../../auth/testing/openid-provider';
import { hashOf } from '../../auth/tokens';
import { anEmail, type apiClient, type Person } from '../../testing/api-client';
import { describeServer } from '../../testing/engines';
import type { addLink } from '../../testing/links';
import { aComment, addParent } from '../../testing/reports';
import type { TestServer } from '../../testing/test-server';
import { databaseContents } from './contents';
import { markedAs, MARKS } from './marks';
import type { Role } from './matrix';
import { addMarkedRecord } from './record';

export const PASSWORD = 'a long and rare passphrase';

/** People who are something else as well, and must be answered about the student as their role is. */
export const LOOKALIKES = {
  'a parent with a caseload of their own': 'Family',
  'a parent who was on the team': 'Family',
  'a classmate’s contributor': 'Stranger',
  'a classmate’s parent': 'Stranger',
} as const satisfies Record<string, Role>;

export interface Caller {
  client: ReturnType<typeof apiClient>;
  person?: Person;
  link?: Awaited<ReturnType<typeof addLink>>;
}

const signedIn = (person: Person): Caller => ({ client: person, person });

async function openSchool(server: TestServer) {
  const [owner, stranger] = [await server.signIn(), await server.signIn()];
  const sam = await addMarkedRecord(server, owner, MARKS);
  const classmate = await addMarkedRecord(server, owner, markedAs(MARKS.classmate));
  const otherTeams = await addMarkedRecord(server, stranger, markedAs(MARKS.otherTeams));
  const [contributor, revoked, formerMember] = [
    await server.join(sam),
    await server.join(sam),
    await server.join(sam),
  ];
  const [family, teacher] = [await server.signIn(), await server.join(otherTeams)];
  for (const parent of [family, teacher, formerMember]) await addParent(sam, parent);

  const written = new Map();
  for (const author of [owner, contributor, revoked]) {
    const comment = aComment(sam, author);
    expect(await comment.save()).toBe('200');
    written.set(author, { entry: await sam.addEntry(author), comment });
  }
  for (const { id } of [revoked, formerMember])
    expect((await owner.delete(`${sam.path}/members/${id}`)).outcome).toBe('200');

  // The rest is so that no table is empty.
  const bystander = anEmail();
  const outcomes = [
    await server.visitor.post('/auth/password', {
      email: bystander,
      code: await server.newCode(bystander),
      password: PASSWORD,
    }),
    await stranger.put(`/billing/purchases/${randomUUID()}`, { plan: 'monthly' }),
    await stranger.put(`/feedback/${randomUUID()}`, { category: 'idea', message: 'Hi', appVersion: '1' }),
  ].map(({ outcome }) => outcome);
  expect(outcomes).toEqual(outcomes.map(() => '200'));
  const guarded = await server.signIn();
  const [code] = (await addAuthenticator(guarded)).recoveryCodes;
  const firstStep = { email: guarded.email, code: await server.newCode(guarded.email) };
  const secondStep = { ...(await server.visitor.post('/auth/sign-in/code', firstStep)).body, code };
  await server.sql`update private.challenges set expires_at = now() + interval '1 day'`;
  await server.newCode(anEmail());
  await server.sql`insert into private.report_notices (user_id, due_at) values (${family.id}, 'infinity')`;
  await server.sql`delete from private.report_notices where due_at < 'infinity'`;
  await server.sql`insert into private.grants (grantee, ends_at) values ('elsewhere.example', now())`;
  await server.sql`insert into private.stripe_customers (user_id, customer_id) values (${stranger.id}, 'cus_1')`;
  await server.sql`insert into private.app_versions (platform) values ('ios')`;
  await server.sql`insert into private.deleted_students (id) values (${randomUUID()})`;
  await server.sql`insert into private.removals (kind, key) values ('account', ${randomUUID()})`;

  const callers: Record<Role | keyof typeof LOOKALIKES, Caller> = {
    Owner: signedIn(owner),
    Contributor: signedIn(contributor),
    Family: signedIn(family),
    Link: { client: sam.link.holder, link: sam.link },
    Revoked: signedIn(revoked),
    Lapsed: signedIn(owner),
    Stranger: signedIn(stranger),
    'Signed out': { client: server.visitor },
    'a parent with a caseload of their own': signedIn(teacher),
    'a parent who was on the team': signedIn(formerMember),
    'a classmate’s contributor': signedIn(classmate.colleague),
    'a classmate’s parent': signedIn(classmate.parent),
  };

  return {
    ...{ server, sam, classmate, otherTeams, bystander, secondStep, callers },
    contents: await databaseContents(server.database.owner),
    /** Someone who has written nothing gets the owner's. */
    writtenBy: (person: Person) => written.get(person) ?? written.get(owner),
    /** What is too random to be a mark, by who may be told it. */
    secrets: {
      owner: [sam.invited.code, sam.parent.email, owner.email],
      nobody: [sam.link.secret, owner.token].flatMap((secret) => [secret, hashOf(secret)]),
    },
    /** The lapsed user is the owner, past the days of grace, until the test ends. */
    async enter(who: keyof typeof callers) {
      if (who === 'Lapsed') await server.lapse(owner, 30);
      return callers[who];
    },
  };
}

export type School = Awaited<ReturnType<typeof openSchool>> & {
  google: Awaited<ReturnType<typeof startOpenIdProvider>>;
};

/** Declares a suite on each engine, in which every test starts from the same school. */
export function describeSchool(name: string, suite: (school: School) => void): void {
  const school = {} as School;
  async function settings() {
    school.google = await startOpenIdProvider('google');
    school.google.person = { sub: 'one', email: 'someone@gmail.com', email_verified: true };
    return school.google.env;
  }
  describeServer(
    name,
    (server) => {
      let opening;
      beforeAll(async () => {
        school.google.register(server.url.replace('127.0.0.1', 'localhost'));
        Object.assign(school, await openSchool(server));
        opening = await school.contents.read();
      });
      beforeEach(() => school.contents.restore(opening));
      afterAll(() => school.google.stop());
      suite(school);
    },
    settings,
  );
}
