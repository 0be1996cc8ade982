import {
  MOST_EVENTS_A_PAGE,
  type AccessEvent,
  type AccessLogQuery,
  type AccessLogReply,
  type DocumentKind,
  type ExportAction,
} from '@iep/domain';
import type { Send } from '../api/api';
import { routes } from '../api/routes';
import type { DeviceEvents } from './device-events';

export function accessLogActions({ note, sendAll }: DeviceEvents, send: Send) {
  /** Never stored on the device. A page has events unless it is the last. */
  async function fetchAccessLog(studentId: string, query: AccessLogQuery): Promise<AccessLogReply> {
    if (!query.before) await sendAll();
    const page = await send(routes.accessLog(studentId, query));
    if (page.events.length > 0 || page.next === null) return page;
    return fetchAccessLog(studentId, { ...query, before: page.next });
  }

  return {
    noteView: (studentIds: string[]) => note({ action: 'viewed' }, studentIds),
    noteExport: (action: ExportAction, document: DocumentKind, studentIds: string[]) =>
      note({ action, document }, studentIds),
    fetchAccessLog,

    async fetchWholeAccessLog(studentId: string, filters: Pick<AccessLogQuery, 'kind' | 'person'>) {
      const events: AccessEvent[] = [];
      let before: string | undefined;
      do {
        const page = await fetchAccessLog(studentId, {
          ...filters,
          before,
          size: String(MOST_EVENTS_A_PAGE),
        });
        events.push(...page.events);
        before = page.next ?? undefined;
      } while (before);
      return events;
    },
  };
}
