import type { CalendarInput, GroupInput, ReportingInput } from '@iep/domain';
import { routes } from '../api/routes';
import { unlessGone, type Online } from './online';

export const plannerActions = ({ changePlanner }: Online, ownId: string) => ({
  saveGroup: (groupId: string, input: GroupInput) => changePlanner(routes.saveGroup(groupId, input)),
  deleteGroup: (groupId: string) => changePlanner(routes.deleteGroup(groupId)).catch(unlessGone),
  saveCalendar: (input: CalendarInput) => changePlanner(routes.saveCalendar(ownId, input)),
  saveReporting: (input: ReportingInput) => changePlanner(routes.saveReporting(ownId, input)),
});
