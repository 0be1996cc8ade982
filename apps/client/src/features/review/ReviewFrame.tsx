import type { DateRange } from '@iep/domain';
import { useIsFocused, type Href } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { SaveProblem } from '@/forms/SaveProblem';
import { useTask } from '@/forms/useTask';
import { paths } from '@/parts/paths';
import { PdfPreview } from '@/parts/pdf/PdfPreview';
import { useStudentLabel } from '@/parts/student-labels';
import { usePaywall } from '@/parts/subscription';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { useLayout } from '@/ui/theme';
import { useShortcut } from '@/ui/useShortcut';
import { ReviewForm } from './form/ReviewForm';
import { RivalNotice } from './form/ReviewNotices';
import { isConfirmed } from './work/review-state';
import type { ReviewWork } from './work/useReview';
import { useSaveOnLeaving } from './work/useSaveReview';

/** The longest double click. Nobody reads a report in less. */
const UNSEEN_MS = 500;

interface ReviewFrameProps {
  review: ReviewWork;
  range: DateRange;
  subtitle: string;
  parent: Href;
  actions?: ReactNode;
  /** The buttons before the main one. */
  steps?: ReactNode;
  /** The main button's words before and after confirming. */
  labels: { confirm: string; proceed: string };
  onProceed: () => void;
}

/** One student's form, with the PDF beside it. It stays mounted between students, so the focus stays too. */
export function ReviewFrame({
  review,
  range,
  actions,
  steps,
  labels,
  onProceed,
  ...screen
}: ReviewFrameProps) {
  const { wide, twoPanes } = useLayout();
  const paywall = usePaywall();
  const isFocused = useIsFocused();
  const { student } = review.record;
  const confirmed = isConfirmed(review.state);
  useSaveOnLeaving(student.id, range);

  const shown = useRef<{ studentId: string; since: number } | null>(null);
  const task = useTask(async () => {
    await review.confirm();
    // After a slow save the teacher may be somewhere else already.
    if (shown.current?.studentId === student.id) onProceed();
  });
  const { setFailure } = task;
  useEffect(() => {
    shown.current = isFocused ? { studentId: student.id, since: performance.now() } : null;
    return () => {
      shown.current = null;
      setFailure(null);
    };
  }, [student.id, isFocused, setFailure]);

  function press() {
    if (confirmed) return task.busy ? undefined : onProceed();
    if (shown.current && performance.now() - shown.current.since >= UNSEEN_MS) paywall(task.submit)();
  }
  useShortcut('mod+enter', press);

  return (
    <Screen
      {...screen}
      title={useStudentLabel(student)}
      width="form"
      actions={
        <>
          {(!twoPanes || (confirmed && steps)) && (
            <Button label="View PDF" icon="report" iconOnly href={paths.reviewedPdf(student.id, range)} />
          )}
          {actions}
        </>
      }
      aside={twoPanes && <PdfPreview key={student.id} make={review.makeFile} />}
      footer={
        <>
          {review.state === 'conflict' ? (
            <RivalNotice review={review} />
          ) : (
            task.failure && <SaveProblem failure={task.failure} />
          )}
          <Row>
            {steps}
            <Button
              kind="primary"
              label={confirmed && !task.busy ? labels.proceed : labels.confirm}
              busy={task.busy}
              onPress={press}
              style={wide ? { marginLeft: 'auto', minWidth: 200 } : { flex: 1 }}
            />
          </Row>
        </>
      }
    >
      <ReviewForm key={student.id} review={review} />
    </Screen>
  );
}
