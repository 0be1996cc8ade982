import type { Href } from 'expo-router';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { WholeScreenState } from '@/ui/status';
import { useGoBack, useGoHome } from '@/ui/useLeaving';
import { paths } from './paths';

interface DeadEndProps {
  title: string;
  message: string;
  parent?: Href;
}

/** Shown in place of a screen that cannot be opened, with the reason and a way on. */
export function DeadEnd({ title, message, parent }: DeadEndProps) {
  const [goBack, goHome] = [useGoBack(parent ?? paths.caseload), useGoHome()];
  return (
    <Screen title="IEP Tracker" parent={parent ?? paths.caseload}>
      <WholeScreenState icon="info" title={title} message={message}>
        <Button label={parent ? 'Go back' : 'Go to caseload'} onPress={parent ? goBack : goHome} />
      </WholeScreenState>
    </Screen>
  );
}
