import type {
  AccommodationInput,
  GoalInput,
  Iep,
  NextIepInput,
  ServiceInput,
  StudentInput,
  VoidInput,
} from '@iep/domain';
import { routes } from '../api/routes';
import type { Online } from './online';

export const studentActions = (
  { change, remove, giveUp, sendEntries }: Online,
  showTrialStart: () => Promise<unknown>,
) => ({
  async saveStudent(studentId: string, input: StudentInput) {
    await change([studentId], routes.saveStudent(studentId, input));
    await showTrialStart();
  },
  async deleteStudent(studentId: string) {
    await sendEntries(studentId);
    await giveUp(studentId, routes.deleteStudent(studentId));
  },

  async setIepStatus(studentId: string, iepId: string, status: Iep['status']) {
    if (status === 'archived') await sendEntries(studentId);
    await change([studentId], routes.setIepStatus(studentId, iepId, { status }));
  },
  async startNextIep(studentId: string, newIepId: string, input: NextIepInput) {
    await sendEntries(studentId);
    await change([studentId], routes.startNextIep(studentId, newIepId, input));
  },

  async saveGoal(studentId: string, goalId: string, input: GoalInput) {
    // An edit may remove an objective or change the measure, which the server allows only without entries.
    if (input.version > 1) await sendEntries(studentId);
    await change([studentId], routes.saveGoal(studentId, goalId, input));
  },
  async deleteGoal(studentId: string, goalId: string) {
    await sendEntries(studentId);
    await remove(studentId, routes.deleteGoal(studentId, goalId));
  },

  async saveService(studentId: string, serviceId: string, input: ServiceInput) {
    await change([studentId], routes.saveService(studentId, serviceId, input));
  },
  async deleteService(studentId: string, serviceId: string) {
    await sendEntries(studentId);
    await remove(studentId, routes.deleteService(studentId, serviceId));
  },
  async saveAccommodation(studentId: string, accommodationId: string, input: AccommodationInput) {
    await change([studentId], routes.saveAccommodation(studentId, accommodationId, input));
  },
  async deleteAccommodation(studentId: string, accommodationId: string) {
    await sendEntries(studentId);
    await remove(studentId, routes.deleteAccommodation(studentId, accommodationId));
  },

  async voidEntry(studentId: string, entryId: string, input: VoidInput) {
    await sendEntries(studentId);
    await change([studentId], routes.voidEntry(studentId, entryId, input));
  },
  unvoidEntry: (studentId: string, entryId: string) =>
    remove(studentId, routes.unvoidEntry(studentId, entryId)),
});
