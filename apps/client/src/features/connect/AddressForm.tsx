import * as v from 'valibot';
import { ApiError } from '@/data';
import { checkServer } from '@/data/servers/check';
import { SubmitButton } from '@/forms/SubmitButton';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { readServerLink } from '@/platform/server-address';
import { TextField } from '@/ui/form/TextField';
import { messageOf } from '@/ui/Toast';

function serverAt(address: string): string {
  try {
    return readServerLink(address).server;
  } catch (error) {
    throw new ApiError('invalid', messageOf(error), 'address');
  }
}

export function AddressForm({ onFound }: { onFound: (address: string) => void }) {
  const state = useSchemaForm({
    schema: v.object({ address: v.string() }),
    initial: { address: '' },
    async save({ address }) {
      await checkServer(serverAt(address));
      onFound(address);
    },
  });
  return (
    <>
      <TextField
        control={state.control}
        name="address"
        label="Server address"
        hint="Such as iep.school.org. You can also paste an invite link."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={state.submit}
      />
      <SubmitButton state={state} label="Continue" />
    </>
  );
}
