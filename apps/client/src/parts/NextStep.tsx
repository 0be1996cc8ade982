import { useCaseload } from '@/data';
import { Icon } from '@/ui/Icon';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { firstStepOf, type FirstStep } from './first-steps';
import { paths } from './paths';

const STEPS = {
  goal: {
    icon: 'goal',
    title: 'Next: add a goal',
    detail: (name: string) => `Type or paste one from ${name}’s IEP.`,
    path: paths.newGoal,
  },
  entry: {
    icon: 'activity',
    title: 'Next: record progress',
    detail: (name: string) => `Enter ${name}’s first score. It works without Wi-Fi too.`,
    path: paths.record,
  },
  report: {
    icon: 'report',
    title: 'Next: see the report',
    detail: (name: string) => `${name}’s is ready now, and always under Reports.`,
    path: paths.report,
  },
} as const;

/** Leads a new user on, and is gone once they are under way. `when` keeps it to the steps that suit a screen. */
export function NextStep({ when }: { when?: (step: FirstStep) => boolean }) {
  const step = firstStepOf(useCaseload().records);
  if (!step || when?.(step) === false) return null;
  const { icon, title, detail, path } = STEPS[step.kind];
  const { id, firstName } = step.record.student;
  return (
    <RowGroup>
      <ListRow
        leading={<Icon name={icon} color="accent" />}
        title={title}
        detail={detail(firstName)}
        href={path(id)}
      />
    </RowGroup>
  );
}
