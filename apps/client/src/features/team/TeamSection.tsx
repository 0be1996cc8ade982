import { ROLE_LABELS } from '@iep/domain';
import { useAccount } from '@/data';
import { Avatar, initialsOf } from '@/parts/student-labels';
import { withRecord, type RecordProps } from '@/parts/withRecord';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { ScreenBody } from '@/ui/Screen';

function Team({ record }: RecordProps) {
  const me = useAccount().id;
  return (
    <ScreenBody>
      <RowGroup>
        {record.members
          .filter(({ leftAt }) => leftAt === null)
          .map(({ userId, displayName, role }) => {
            const name = displayName ?? ROLE_LABELS[role];
            return (
              <ListRow
                key={userId}
                leading={<Avatar initials={initialsOf(name)} />}
                title={userId === me ? `${name} (you)` : name}
                detail={ROLE_LABELS[role]}
              />
            );
          })}
      </RowGroup>
    </ScreenBody>
  );
}

export const TeamSection = withRecord(Team);
