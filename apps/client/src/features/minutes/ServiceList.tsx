import {
  canEditGoals,
  formatTerm,
  servicesOf,
  termOn,
  type DateRange,
  type Iep,
  type MinutesSummary,
} from '@iep/domain';
import { View } from 'react-native';
import { paths } from '@/parts/paths';
import { joinDetails } from '@/parts/student-labels';
import { useToday } from '@/parts/useToday';
import type { RecordProps } from '@/parts/withRecord';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { EmptyState } from '@/ui/status';
import { useLayout } from '@/ui/theme';
import { describeDates } from './minutes-labels';
import { Section } from './Section';
import { NoServiceCard, ServiceCard } from './ServiceCard';

interface ServiceListProps extends RecordProps {
  iep: Iep;
  period: DateRange;
  summary: MinutesSummary;
}

export function ServiceList({ record, iep, period, summary }: ServiceListProps) {
  const today = useToday();
  const { wide } = useLayout();
  const studentId = record.student.id;
  const canEdit = canEditGoals(record, iep.id);
  const listed = servicesOf(record, iep.id);
  const outside = listed.filter((service) => !summary.services.some((row) => row.service === service));
  const addButton = canEdit && (
    <Button kind="soft" icon="add" label="Add service" href={paths.newService(studentId)} />
  );
  return (
    <>
      {listed.length === 0 && (
        <EmptyState
          icon="clock"
          title="No services on this IEP"
          message={
            canEdit
              ? 'Add each as the IEP lists it, such as speech, 30 minutes twice a week.'
              : 'Only the case manager can add services, on an active IEP. Recorded minutes still show here.'
          }
        >
          {addButton}
        </EmptyState>
      )}
      {summary.services.map((figures) =>
        figures.service ? (
          <ServiceCard
            key={figures.service.id}
            record={record}
            service={figures.service}
            period={period}
            figures={figures}
          />
        ) : (
          <NoServiceCard key="none" figures={figures} />
        ),
      )}
      {outside.length > 0 && (
        <Section title="Not running in these dates">
          <RowGroup>
            {outside.map((service) => {
              const term = termOn(service, today);
              return (
                <ListRow
                  key={service.id}
                  title={service.name}
                  detail={joinDetails(term && formatTerm(term), describeDates(record, service, today))}
                  href={canEdit ? paths.editService(studentId, service.id) : undefined}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
      {listed.length > 0 && addButton && <View style={wide && { alignSelf: 'flex-start' }}>{addButton}</View>}
    </>
  );
}
