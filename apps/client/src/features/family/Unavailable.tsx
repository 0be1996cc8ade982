import type { Failure } from '@/forms/useTask';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/layout';
import { ScreenBody } from '@/ui/Screen';
import { Loading, WholeScreenState } from '@/ui/status';
import { ProveAddress } from './code-steps';
import { useWords } from './language';
import { explain } from './TaskButton';

/** Stands in for what is still loading, or could not be loaded. */
export function Unavailable({ failure, retry }: { failure?: Failure; retry: () => void }) {
  const words = useWords();
  if (!failure) return <Loading label={words.loading} />;
  if (failure.code === 'signed_out') {
    return (
      <ScreenBody width="form">
        <Card title={words.signInAgain}>
          <ProveAddress submitLabel={words.signIn} onSignedIn={retry} />
        </Card>
      </ScreenBody>
    );
  }
  const isOffline = failure.code === 'unreachable';
  return (
    <WholeScreenState
      icon={isOffline ? 'offline' : 'alert'}
      title={isOffline ? words.offlineTitle : words.failedTitle}
      message={explain(failure, words)}
    >
      <Button label={words.tryAgain} onPress={retry} />
    </WholeScreenState>
  );
}
