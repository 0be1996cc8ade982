import type { ErrorBoundaryProps } from 'expo-router';
import { DeadEnd } from '@/parts/DeadEnd';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Look } from '@/ui/Look';
import { WholeScreenState } from '@/ui/status';
import { useColors } from '@/ui/theme';

export const NotFoundScreen = () => (
  <DeadEnd title="Page not found" message="The link may be incomplete or out of date." />
);

function Crash({ retry }: ErrorBoundaryProps) {
  return (
    <Column grow role="main" style={{ backgroundColor: useColors().ground }}>
      <WholeScreenState
        icon="alert"
        title="Something went wrong"
        message="Your saved entries and drafts are still on this device."
      >
        <Button kind="primary" label="Try again" onPress={retry} />
      </WholeScreenState>
    </Column>
  );
}

export const CrashScreen = (props: ErrorBoundaryProps) => (
  <Look>
    <Crash {...props} />
  </Look>
);
