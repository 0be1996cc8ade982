import type { ReactNode } from 'react';
import useSWR from 'swr';
import { useAccount, useActions } from '@/data';
import { paths } from '@/parts/paths';
import { Button } from '@/ui/Button';
import { Column, RowGroup } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Screen, ScreenBody } from '@/ui/Screen';
import { Loading, Notice } from '@/ui/status';
import { Text } from '@/ui/Text';
import { messageOf } from '@/ui/Toast';
import { AuthenticatorRows } from './AuthenticatorRows';
import { DeviceRows } from './DeviceRows';
import { PasswordRow } from './PasswordRow';

const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Column gap="sm">
    <Text variant="heading" level={2}>
      {title}
    </Text>
    {children}
  </Column>
);

export function SecurityScreen() {
  const { id, email } = useAccount();
  const { readSecurity } = useActions();
  const { data, error, mutate } = useSWR(['security', id], () => readSecurity(), { dedupingInterval: 0 });
  const reload = () => void mutate();
  return (
    <Screen title="Sign-in and security" parent={paths.settings} width="form">
      <ScreenBody width="form">
        <RowGroup>
          <ListRow icon="mail" title="Sign-in codes go to" detail={email} />
          <PasswordRow onChange={reload} />
        </RowGroup>
        {error && (
          <Notice icon="offline" message={messageOf(error)}>
            <Button label="Try again" onPress={reload} />
          </Notice>
        )}
        {!data && !error && <Loading label="Loading your devices" />}
        {data && (
          <>
            <Section title="Second step">
              <AuthenticatorRows authenticator={data.authenticator} onChange={reload} />
            </Section>
            <Section title="Devices">
              <DeviceRows devices={data.devices} onChange={reload} />
            </Section>
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
