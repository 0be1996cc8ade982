import { useRouter } from 'expo-router';
import { paths } from '@/parts/paths';
import { withOwnedRange, type OwnedRangeProps } from './periods';
import { ReviewFrame } from './ReviewFrame';
import { useReview } from './work/useReview';

function StudentReview({ record, range }: OwnedRangeProps) {
  const router = useRouter();
  return (
    <ReviewFrame
      review={useReview(record, range)}
      range={range}
      subtitle="Review report"
      parent={paths.issuedReports(record.student.id)}
      labels={{ confirm: 'Confirm and view', proceed: 'View and issue' }}
      onProceed={() => router.push(paths.reviewedPdf(record.student.id, range))}
    />
  );
}

export const StudentReviewScreen = withOwnedRange(StudentReview);
