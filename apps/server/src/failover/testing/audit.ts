import { nameOf } from './staff';

const differences = (some, others) => [
  ...some.filter((name) => !others.includes(name)),
  ...others.filter((name) => !some.includes(name)),
];

/** Compares the database with what was acknowledged, what teachers meant, and what their devices show. */
export async function audit(sql, { teachers, acknowledged }) {
  const versions = await sql`
    select id, version, correct, deleted_at from app.entries
    union all
    select row_id, version, correct, deleted_at
    from app.history, jsonb_to_record(previous) as (version integer, correct integer, deleted_at timestamptz)
    where table_name = 'entries'`;
  const stored = versions.map((row) => nameOf(row.id, row.deleted_at ? null : row)).sort();
  const live = await sql`select id, student_id, version, correct from app.entries where deleted_at is null`;
  const liveOf = (student) =>
    live.filter((row) => row.student_id === student.id).map((row) => nameOf(row.id, row));
  const [held, sent] = [new Set(stored), new Set(acknowledged.map(({ name }) => name))];

  return {
    lost: [...sent].filter((name) => !held.has(name)),
    doubled: stored.filter((name, index) => name === stored[index - 1]),
    neverAcknowledged: stored.filter((name) => !sent.has(name)),
    needsAttention: teachers.flatMap(({ app }) => app.view().sync.refused),
    unlikeWhatWasMeant: teachers.flatMap(({ student, entries }) =>
      differences(
        [...entries].map(([id, input]) => nameOf(id, input)),
        liveOf(student),
      ),
    ),
    unlikeOnADevice: teachers.flatMap(({ app, student: own }, index) =>
      [own, teachers.at(index - 1).student].flatMap((student) =>
        differences(
          app.entries(student.id).map((entry) => nameOf(entry.id, entry)),
          liveOf(student),
        ),
      ),
    ),
  };
}
