import { View } from 'react-native';
import { PdfPages } from '@/ui/pdf/PdfPages';
import { EmptyState, Loading } from '@/ui/status';
import { usePrepared } from './usePrepared';

/** Making a PDF takes the thread, so it waits until stepping or typing has stopped. */
const PAUSES_MS = { first: 300, later: 800 };

/** The PDF as a form stands, remade after each pause in typing. It cannot be saved from here. */
export function PdfPreview({ make }: { make: () => Promise<{ bytes: Uint8Array }> }) {
  const outcome = usePrepared(make, PAUSES_MS);
  return (
    <View role="region" aria-label="Preview" style={{ flex: 1 }}>
      {!outcome && <Loading label="Preparing the preview" />}
      {outcome &&
        ('made' in outcome ? (
          <PdfPages bytes={outcome.made.bytes} />
        ) : (
          <EmptyState icon="report" title="No preview" message={outcome.problem} />
        ))}
    </View>
  );
}
