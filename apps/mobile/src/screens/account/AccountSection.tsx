import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Row, Section } from '../../components';
import { useSessionHolder } from '../../store/session';
import { syncNow, useSyncStatus } from '../../sync/service';
import { SignOutSheet } from './SignOutSheet';
import { describeSync } from './wording';

function SyncRow(): ReactElement {
  return <Row title="Sync now" detail={describeSync(useSyncStatus())} trailing={null} onPress={syncNow} />;
}

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const holder = useSessionHolder();
  const [signingOut, setSigningOut] = useState(false);
  const signIn = (): void => navigation.navigate('SignIn');

  return (
    <Section title="Account">
      {!holder || holder.user.guest ? (
        <Row title="Sign in" detail="Optional. Keeps your stories and words on all your devices." onPress={signIn} />
      ) : (
        <>
          {holder.expired ? (
            <Row
              title="Sign in again"
              detail="Your session ended, so sync has stopped. Everything is still on this device."
              onPress={signIn}
            />
          ) : (
            <>
              <Row title="Signed in" detail={holder.user.email ?? 'With Apple'} />
              <SyncRow />
            </>
          )}
          <Row title="Sign out" onPress={() => setSigningOut(true)} />
          {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
        </>
      )}
      <Row title="Delete account and data" tone="red" onPress={() => navigation.navigate('DeleteAccount')} />
    </Section>
  );
}
