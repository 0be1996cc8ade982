import type { SimApp } from '../world/app';
import type { World } from '../world/world';

/** The students and entries that a signed-in person can tap. */
export function screenOf({ school }: World, app: SimApp) {
  const user = app.user();
  if (!user) return undefined;
  const records = school.students.flatMap((student) => {
    const state = user.view.record(student.id);
    return state.status === 'ready' ? [{ student, record: state.record }] : [];
  });
  const active = records.filter(({ record }) => record.ieps.some(({ status }) => status === 'active'));
  return {
    ...user,
    actions: user.workspace.actions,
    owned: records.filter(({ record }) => record.role === 'owner'),
    recordable: active.map(({ student }) => student),
    entries: active.flatMap(({ student, record }) => record.entries.map((shown) => ({ student, shown }))),
  };
}

export type Screen = NonNullable<ReturnType<typeof screenOf>>;
