import { useId, useState } from 'react';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { describedBy, Field } from '@/ui/form/Field';
import { TextBox } from '@/ui/form/TextBox';

interface PasteDialogProps {
  cells: string;
  onChange: (cells: string) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function PasteDialog({ cells, onChange, onSubmit, onClose }: PasteDialogProps) {
  const messageId = useId();
  const [wasTried, setWasTried] = useState(false);
  const isEmpty = cells.trim() === '';
  const error = wasTried && isEmpty ? 'Paste some cells first.' : undefined;
  return (
    <Dialog title="Paste cells" onClose={onClose}>
      <Field
        label="Cells"
        hint="Copy them from Google Sheets, Excel or Numbers, with the row of headings."
        messageId={messageId}
        error={error}
      >
        <TextBox
          aria-label="Cells"
          {...describedBy(messageId, error)}
          autoFocus
          autoCorrect={false}
          // A browser's spell check may send the text away.
          spellCheck={false}
          lines={6}
          style={{ maxHeight: 240 }}
          invalid={Boolean(error)}
          value={cells}
          onChangeText={onChange}
        />
      </Field>
      <Button kind="primary" label="Preview" onPress={() => (isEmpty ? setWasTried(true) : onSubmit())} />
    </Dialog>
  );
}
