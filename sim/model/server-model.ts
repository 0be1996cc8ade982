/** What the server should hold, worked out from the requests that it answered and never from its database. */
import { ACCOUNT_HEADER } from '@iep/domain';
import { Broken } from '../broken';
import { DAY, type Scheduler } from '../scheduler';
import type { Person, School, Student } from '../world/school';
import type { SentRequest } from '../world/server';
import { markIn, nameOf, type Change, type Ledger } from './ledger';

interface ModelEntry {
  change: Change;
  version: number;
  isDeleted: boolean;
  isVoided: boolean;
}

const PATH = /^\/api\/(?:link|students\/([\w-]+))(?:\/(\w+)\/([\w-]+)(\/\w+)?)?$/;

export function createServerModel(school: School, ledger: Ledger, scheduler: Scheduler) {
  const teams = new Map(school.students.map((each) => [each, new Set([each.owner, ...each.contributors])]));
  const model = {
    /** A deleted student has none. */
    teams,
    archived: new Set<Student>(),
    lapsed: new Set<Person>(),
    isLinkRevoked: false,
    entries: new Map<string, ModelEntry>(),
    /** With the id that each went under, which a move to another student changes. */
    acknowledged: new Map<Change, string>(),
    /** The ids of entries of which any write was ever refused. */
    refused: new Set<string>(),
    /** Those that were then created by a copy of a request that the network had held back. */
    createdAfterRefusal: new Set<string>(),
    studentsOf: (person: Person) => school.students.filter((each) => teams.get(each)?.has(person)),
    hasLinkEnded: (): boolean =>
      model.isLinkRevoked || !teams.has(school.link.student) || model.archived.has(school.link.student),
  };

  function noteRefusal(id: string, code: string, student: Student, person?: Person, change?: Change) {
    const causes: Record<string, boolean> = {
      not_found: !person || !teams.get(student)?.has(person),
      link_ended: model.hasLinkEnded(),
      archived: model.archived.has(student),
      lapsed: model.lapsed.has(person ?? student.owner),
      forbidden: model.entries.get(id)?.isVoided ?? false,
      future_date: Date.parse(change?.content?.sessionDate ?? '') > scheduler.now() + DAY,
      conflict: ledger.hasRivals(id),
    };
    // What follows a first refusal, such as an edit that was waiting behind it, may be refused on its account.
    if (!causes[code] && !model.refused.has(id)) {
      const what = change ? nameOf(change) : `the deletion of ${id}`;
      throw new Broken('nothing is refused without cause', `The server answered ${code} to ${what}.`);
    }
    model.refused.add(id);
  }

  function noteSave(id: string, change: Change, body: string) {
    const version = Number(/"version":(\d+)/.exec(body)?.[1]);
    const held = model.entries.get(id);
    model.acknowledged.set(change, id);
    if (!held && model.refused.has(id)) model.createdAfterRefusal.add(id);
    if (version > (held?.version ?? 0))
      model.entries.set(id, { isDeleted: false, isVoided: false, ...held, change, version });
  }

  function witness({ method, path, headers, body = '' }: SentRequest, status: number, code: string) {
    const [matched, studentId, part = 'student', id = '', action = ''] = PATH.exec(path) ?? [];
    if (!matched || method === 'GET' || code === 'signed_out' || code === 'rate_limited') return;
    const student = school.students.find((each) => each.id === studentId) ?? school.link.student;
    const personWith = (userId?: string) => school.people.find((each) => each.id === userId);
    const [entry, change] = [model.entries.get(id), ledger.changes[markIn(body) - 1]];
    const isRemoval = method === 'DELETE';

    if (status >= 400) {
      if (part + action === 'entries')
        noteRefusal(id, code, student, personWith(headers[ACCOUNT_HEADER]), change);
    } else if (part === 'entries') {
      if (change) noteSave(id, change, body);
      else if (entry && action === '/void') entry.isVoided = !isRemoval;
      else if (entry) entry.isDeleted = true;
    } else if (part === 'ieps') model.archived[body.includes('archived') ? 'add' : 'delete'](student);
    else if (part === 'members') teams.get(student)?.delete(personWith(id) ?? student.owner);
    else if (part === 'links') model.isLinkRevoked = true;
    else if (part === 'student' && isRemoval) teams.delete(student);
  }

  return Object.assign(model, { witness });
}
