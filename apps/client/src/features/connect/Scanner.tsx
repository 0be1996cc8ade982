import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, Linking, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/theme';

/** Asks for the camera as it opens. `onScan` is called for as long as a code is in view. */
export function Scanner({ onScan }: { onScan: (text: string) => void }) {
  const [permission, , readPermission] = useCameraPermissions({ get: false, request: true });
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    // It may have been allowed in the device's settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);

  if (!permission) return null;
  if (hasFailed) return <Notice tone="danger" message="The camera didn’t start. Type the address instead." />;
  if (!permission.granted) {
    return (
      <Notice tone="caution" message="Allow IEP Tracker to use the camera, or type the address instead.">
        <Button kind="plain" label="Open settings" onPress={() => Linking.openSettings()} />
      </Notice>
    );
  }
  return (
    <>
      <View style={{ aspectRatio: 1, borderRadius: radius.card, overflow: 'hidden' }}>
        <CameraView
          mute
          testID="scanner"
          style={{ flex: 1 }}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setFailed(true)}
        />
      </View>
      <Text color="muted">On the website, the code is in Settings, under Connect a phone.</Text>
    </>
  );
}
