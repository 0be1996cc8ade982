import { usePathname } from 'expo-router';
import { Platform } from 'react-native';
import { Button } from '@/ui/Button';
import { useLayout } from '@/ui/theme';

/** In a phone's browser, opens the same page in the app. */
export function OpenInApp() {
  const pathname = usePathname();
  const { wide } = useLayout();
  if (Platform.OS !== 'web' || wide) return null;
  return (
    <Button
      kind="plain"
      label="Have the app? Open this there"
      onPress={() => location.assign(`iep-tracker:/${pathname}`)}
    />
  );
}
