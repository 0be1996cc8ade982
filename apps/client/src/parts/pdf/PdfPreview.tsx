import { View } from 'react-native';
import { PdfPages } from '@/ui/pdf/PdfPages';
import { EmptyState, Loading } from '@/ui/status';
import { usePrepared } from './usePrepared';

const TYPING_PAUSE_MS = 300;

/** The PDF as a form stands, remade after each pause in typing. It cannot be saved from here. */
export function PdfPreview({ make }: { make: () => Promise<{ bytes: Uint8Array }> }) {
  const outcome = usePrepared(make, TYPING_PAUSE_MS);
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
