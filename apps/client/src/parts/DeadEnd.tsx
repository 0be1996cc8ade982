import type { Href } from 'expo-router';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/status';
import { paths } from './paths';

interface DeadEndProps {
  title: string;
  message: string;
  parent?: Href;
}

/** Shown in place of a screen that cannot be opened, with the reason and a way on. */
export function DeadEnd({ title, message, parent = paths.caseload }: DeadEndProps) {
  return (
    <Screen title="IEP Tracker" parent={parent}>
      <EmptyState icon="info" title={title} message={message}>
        <Button label="Go to caseload" href={paths.caseload} move="dismissTo" />
      </EmptyState>
    </Screen>
  );
}
