import { siteUrl, useAccount } from '@/data';
import { OpenInApp } from '@/parts/OpenInApp';
import { paths } from '@/parts/paths';
import { Card, Column } from '@/ui/layout';
import { QrCode } from '@/ui/QrCode';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Notice } from '@/ui/status';
import { Text } from '@/ui/Text';

export function ConnectPhoneScreen() {
  const { email } = useAccount();
  const { protocol, host } = new URL(siteUrl());
  return (
    <Screen title="Connect a phone" parent={paths.settings} width="form">
      <ScreenBody focusable width="form">
        {protocol !== 'https:' && (
          <Notice
            tone="caution"
            message="A phone can’t connect yet. Whoever runs this server must first give it an https address."
          />
        )}
        <Card title="With the app">
          <Text>
            Scan this code with your phone’s camera, or type the address in the IEP Tracker app. Then sign in
            as {email} to see the same records.
          </Text>
          <Column align="center" gap="sm">
            <QrCode text={siteUrl() + paths.connect} label="QR code of this server’s address" />
            <Text selectable variant="heading">
              {host}
            </Text>
          </Column>
          <Text variant="small" color="muted">
            The code holds only the address, so you can share it with your team.
          </Text>
          <OpenInApp />
        </Card>
        <Card title="Without the app">
          <Text>
            Open {host} in a browser on any phone or computer, and choose Install or Add to Home Screen in its
            menu. It gets its own icon, and works offline.
          </Text>
        </Card>
      </ScreenBody>
    </Screen>
  );
}
