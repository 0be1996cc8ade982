import type { AccessKind, AccessLogReply } from '@iep/domain';
import { useEffect, useState } from 'react';
import { useActions } from '@/data';
import { failureOf, type Failure } from '@/forms/useTask';
import { watchNetwork } from '@/platform/network';

export interface Filters {
  kind?: AccessKind;
  person?: string;
}

/** A new object is a new fetch. `before` asks for the page that follows those shown. */
type Request = Filters & { before?: string };

interface Answer {
  request?: Request;
  log?: AccessLogReply;
  failure?: Failure;
}

/** The pages fetched so far. They are held in memory only, and go with the screen. */
export function useAccessLog(studentId: string) {
  const { fetchAccessLog } = useActions();
  const [request, setRequest] = useState<Request>({});
  const [answer, setAnswer] = useState<Answer>({});
  const [people, setPeople] = useState<AccessLogReply['people']>([]);

  useEffect(() => {
    let isWanted = true;
    const shown = ({ log }: Answer) => (request.before ? log : undefined);
    fetchAccessLog(studentId, request).then(
      (page) => {
        if (!isWanted) return;
        setPeople(page.people);
        setAnswer((last) => ({
          request,
          log: { ...page, events: [...(shown(last)?.events ?? []), ...page.events] },
        }));
      },
      (error: unknown) =>
        isWanted && setAnswer((last) => ({ request, log: shown(last), failure: failureOf(error) })),
    );
    return () => {
      isWanted = false;
    };
  }, [fetchAccessLog, studentId, request]);

  const isLoading = answer.request !== request;
  const log = isLoading && !request.before ? undefined : answer.log;
  const failure = isLoading ? undefined : answer.failure;
  const isOffline = failure?.code === 'unreachable';
  useEffect(
    () => (isOffline ? watchNetwork(() => setRequest((last) => ({ ...last }))) : undefined),
    [isOffline],
  );

  const filters: Filters = { kind: request.kind, person: request.person };
  const before = log?.next;
  return {
    events: log?.events,
    ...{ people, filters, isLoading, failure, isOffline },
    filter: (next: Filters) => setRequest(next),
    retry: () => setRequest({ ...request }),
    showOlder: before ? () => setRequest({ ...filters, before }) : undefined,
  };
}
