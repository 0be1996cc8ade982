import { useActions } from '@/data';
import { Button } from '@/ui/Button';
import { WholeScreenState, Loading } from '@/ui/status';

const EXPLANATIONS = {
  unavailable: {
    title: 'Can’t reach the server',
    message: 'This device has no copy yet. Connect once, and it will work offline too.',
  },
  locked: {
    title: 'Connect to unlock',
    message:
      'This device has been offline for 30 days, so its records are locked. Your unsent entries are safe.',
  },
};

export function RecordsUnavailable({ status }: { status: 'loading' | keyof typeof EXPLANATIONS }) {
  const { refresh } = useActions();
  if (status === 'loading') return <Loading label="Loading" />;
  return (
    <WholeScreenState icon="offline" {...EXPLANATIONS[status]}>
      <Button label="Try again" onPress={refresh} />
    </WholeScreenState>
  );
}
