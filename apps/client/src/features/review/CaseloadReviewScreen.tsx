import type { StudentRecord } from '@iep/domain';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useRecord } from '@/data';
import { paths } from '@/parts/paths';
import { Button } from '@/ui/Button';
import { useLayout } from '@/ui/theme';
import { JumpButton } from './JumpButton';
import { withPeriod, type PeriodProps } from './periods';
import { ReviewFrame } from './ReviewFrame';
import { isConfirmed, reviewState } from './work/review-state';
import { useUnsavedLookup } from './work/unsaved';
import { useDraftAhead } from './work/useDraftAhead';
import { useReview } from './work/useReview';

interface StepProps extends PeriodProps {
  record: StudentRecord;
  needsReview: (record: StudentRecord) => boolean;
  onJump: (studentId: string) => void;
}

function Step({ record, needsReview, onJump, ...period }: StepProps) {
  const { name, range, students } = period;
  const router = useRouter();
  const { wide } = useLayout();
  const review = useReview(record, range);
  // Keeps the student in view fresh.
  useRecord(record.student.id);

  const place = students.indexOf(record);
  const [previous, later] = [students[place - 1], students.slice(place + 1)];
  const goTo = (next?: StudentRecord) =>
    next ? onJump(next.student.id) : router.dismissTo(paths.period(range));
  const confirmed = isConfirmed(review.state);
  useDraftAhead(later[0], range);
  return (
    <ReviewFrame
      review={review}
      range={range}
      subtitle={`${name} · student ${place + 1} of ${students.length}`}
      parent={paths.reports}
      actions={<JumpButton {...period} currentId={record.student.id} onJump={onJump} />}
      steps={
        <>
          <Button
            label="Previous"
            icon="back"
            iconOnly={!wide}
            disabled={!previous}
            onPress={() => goTo(previous)}
          />
          {!confirmed && <Button label="Skip" onPress={() => goTo(later[0])} />}
        </>
      }
      labels={
        later.length > 0
          ? { confirm: 'Confirm and next', proceed: 'Next' }
          : { confirm: 'Confirm and finish', proceed: 'Finish' }
      }
      onProceed={() => goTo(confirmed ? later[0] : later.find(needsReview))}
    />
  );
}

function CaseloadReview(period: PeriodProps) {
  const { range, students } = period;
  const router = useRouter();
  const unsavedOf = useUnsavedLookup();
  const needsReview = (record: StudentRecord) =>
    !isConfirmed(reviewState(record, range, unsavedOf(record, range)));
  const addressed = useLocalSearchParams<{ student?: string }>().student;
  const [studentId, setStudentId] = useState(
    () => addressed ?? (students.find(needsReview) ?? students[0])?.student.id,
  );
  function jump(student: string) {
    setStudentId(student);
    // The address follows, so that a reload keeps the place. Without one, it finds the first student again.
    router.setParams({ student });
  }

  const record = students.find(({ student }) => student.id === studentId);
  if (!record) return <Redirect href={paths.period(range)} />;
  return <Step {...period} record={record} needsReview={needsReview} onJump={jump} />;
}

export const CaseloadReviewScreen = withPeriod(CaseloadReview);
