import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Entitlement } from '@core/premium';
import { Row, Section, showToast } from '../../components';
import { billing } from '../../device/billing';
import { isPremium, useEntitlement } from '../../store/entitlement';
import { allowanceLeft, dayOf } from './wording';

function whyFree(entitlement: Entitlement | undefined): string {
  if (entitlement?.premium) return 'Connect to confirm your subscription';
  return entitlement?.plan ? 'Your subscription has ended' : 'Get custom stories and Deep Dive with Premium';
}

export function SubscriptionSection(): ReactElement {
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const manage = (): void => void billing?.manage().catch((error: Error) => showToast(error.message));
  return (
    <Section title="Subscription">
      {entitlement && isPremium(entitlement) ? (
        <Row
          title={`Premium, ${entitlement.plan}`}
          detail={[
            ...(entitlement.expiresAt ? [`Paid until ${dayOf(entitlement.expiresAt)}`] : []),
            allowanceLeft(entitlement, 'generations'),
            allowanceLeft(entitlement, 'deepDives'),
          ].join('\n')}
        />
      ) : (
        <Row title="Free plan" detail={whyFree(entitlement)} onPress={() => navigation.navigate('Paywall')} />
      )}
      {billing ? (
        <Row title="Manage subscription" onPress={manage} />
      ) : (
        <Row title="Manage subscription" detail="In the phone app, or in your App Store or Google Play account" />
      )}
    </Section>
  );
}
