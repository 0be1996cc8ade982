import { PlannerReply, type Planner } from '@iep/domain';
import type { ShelfKind } from '../store/shelf';

export const PLANNERS: ShelfKind<PlannerReply> = { prefix: 'planner/', format: 1, schema: PlannerReply };

/** Leaves out of each group the students who are not on the device, keeping the result while it holds. */
export function createPlannerViewer() {
  let last: { source: Planner; absent: string; shown: Planner } | undefined;

  return (source: Planner, isOnDevice: (studentId: string) => boolean): Planner => {
    const absent = source.groups
      .flatMap(({ studentIds }) => studentIds.filter((id) => !isOnDevice(id)))
      .join();
    if (last?.source !== source || last.absent !== absent) {
      const groups = source.groups.map((group) =>
        group.studentIds.every(isOnDevice)
          ? group
          : { ...group, studentIds: group.studentIds.filter(isOnDevice) },
      );
      last = { source, absent, shown: { ...source, groups } };
    }
    return last.shown;
  };
}
