import { namesOf, REPORT_STATUS_LABELS, ReportingInput } from '@iep/domain';
import { useActions } from '@/data';
import { FormScreen } from '@/forms/FormScreen';
import { asTyped } from '@/forms/typed-values';
import { useDraftedForm } from '@/forms/useDraftedForm';
import { paths } from '@/parts/paths';
import { behindPaywall } from '@/parts/subscription';
import { TextField } from '@/ui/form/TextField';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';
import { useGoBack } from '@/ui/useLeaving';
import { withReporting, type ReportingProps } from './withReporting';

const STATUSES = namesOf(REPORT_STATUS_LABELS);

function StatusNames({ reporting }: ReportingProps) {
  const { saveReporting } = useActions();
  const toast = useToast();
  const goBack = useGoBack(paths.reporting);
  const state = useDraftedForm({
    schema: ReportingInput,
    draftKey: 'status-names',
    blank: () => ({
      version: reporting.version + 1,
      statusLabels: Object.fromEntries(
        STATUSES.map((status) => [status, asTyped(reporting.statusLabels[status])]),
      ),
    }),
    toInput: ({ version, statusLabels }) => ({
      version,
      periods: reporting.periods,
      statusLabels: Object.fromEntries(
        Object.entries(statusLabels).filter(([, label]) => label.trim() !== ''),
      ),
    }),
    save: async (input) => void (await saveReporting(input)),
    onSaved() {
      toast({ message: 'Statuses saved' });
      goBack();
    },
  });
  return (
    <FormScreen
      title="Statuses"
      parent={paths.reporting}
      state={state}
      saveLabel="Save statuses"
      rivalry={{ isNew: false, keepMine: () => state.saveChanges(), discardMine: state.discardDraft }}
    >
      <Text color="muted">
        Type your district’s term for any status, or leave it blank to keep ours. Your terms print as typed,
        in Spanish reports too. Issued reports do not change.
      </Text>
      <Card>
        {STATUSES.map((status) => (
          <TextField
            key={status}
            control={state.control}
            name={`statusLabels.${status}`}
            label={REPORT_STATUS_LABELS[status]}
            placeholder={REPORT_STATUS_LABELS[status]}
          />
        ))}
      </Card>
    </FormScreen>
  );
}

export const StatusNamesScreen = behindPaywall(withReporting(StatusNames));
