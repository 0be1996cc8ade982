import {
  canEditStudent,
  earliest,
  isWithin,
  localDateOf,
  PeriodInput,
  type DateRange,
  type Iep,
  type StudentRecord,
} from '@iep/domain';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ComponentType } from 'react';
import * as v from 'valibot';
import { useCaseload, usePlanner } from '@/data';
import { DeadEnd } from '@/parts/DeadEnd';
import { haveSameDates } from '@/parts/issuing';
import { paths } from '@/parts/paths';
import { RecordsUnavailable } from '@/parts/RecordsUnavailable';
import { byName } from '@/parts/student-search';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { Screen } from '@/ui/Screen';

/** An IEP stays in force until it is archived, whether that is before or after its printed end date. */
function wasInForce(iep: Iep, { entries }: StudentRecord, range: DateRange): boolean {
  if (iep.startDate > range.to) return false;
  if (iep.archivedAt === null) return true;
  return (
    earliest(iep.endDate, localDateOf(new Date(iep.archivedAt))) >= range.from ||
    entries.some(({ iepId, sessionDate }) => iepId === iep.id && isWithin(sessionDate, range))
  );
}

/** The students whom the user reports on for these dates, by name. */
export const studentsOfPeriod = (records: StudentRecord[], range: DateRange): StudentRecord[] =>
  byName(records).filter(
    (record) => canEditStudent(record) && record.ieps.some((iep) => wasInForce(iep, record, range)),
  );

function useAddressedRange(): DateRange | null {
  const { from, to } = useLocalSearchParams<{ from: string; to: string }>();
  return useMemo(() => (v.is(PeriodInput, { name: 'Any', from, to }) ? { from, to } : null), [from, to]);
}

const NoDates = () => (
  <DeadEnd
    parent={paths.reports}
    title="These dates don’t work"
    message="Choose a first day, and a last day on or after it."
  />
);

export interface PeriodProps {
  name: string;
  range: DateRange;
  students: StudentRecord[];
}

/** Gives a screen the period in its address, and stands in for it while there is none. */
export function withPeriod(PeriodScreen: ComponentType<PeriodProps>) {
  return function WithPeriod() {
    const range = useAddressedRange();
    const { status, records } = useCaseload();
    const periods = usePlanner()?.reporting.periods;
    const students = useMemo(() => (range ? studentsOfPeriod(records, range) : []), [records, range]);
    if (!range) return <NoDates />;
    if (status !== 'ready') {
      return (
        <Screen title="Reports" parent={paths.reports}>
          <RecordsUnavailable status={status} />
        </Screen>
      );
    }
    const name = periods?.find((period) => haveSameDates(period, range))?.name ?? 'Reports';
    return <PeriodScreen name={name} range={range} students={students} />;
  };
}

export type OwnedRangeProps = RecordProps & { range: DateRange };

/** The same for one student's review, which is the owner's alone. */
export const withOwnedRange = (ReviewScreen: ComponentType<OwnedRangeProps>) =>
  withRecord(function WithOwnedRange({ record }) {
    const range = useAddressedRange();
    if (!range) return <NoDates />;
    if (canEditStudent(record)) return <ReviewScreen record={record} range={range} />;
    return (
      <DeadEnd
        parent={paths.student(record.student.id)}
        title="For the case manager"
        message="Only the case manager confirms statuses. You can still comment on goals, and build a report."
      />
    );
  });
