import { usePathname } from 'expo-router';
import { Platform } from 'react-native';
import { Button, type ButtonProps } from '@/ui/Button';
import { useLayout } from '@/ui/theme';

/** In a phone's or a tablet's browser, opens the same page in the app, on the same server. */
export function OpenInApp({ kind = 'plain' }: Pick<ButtonProps, 'kind'>) {
  const pathname = usePathname();
  const { wide } = useLayout();
  if (Platform.OS !== 'web' || (wide && !matchMedia('(pointer: coarse)').matches)) return null;
  return (
    <Button
      kind={kind}
      label="Have the app? Open this there"
      onPress={() =>
        location.assign(`iep-tracker:/${pathname}?server=${encodeURIComponent(location.origin)}`)
      }
    />
  );
}
