import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAccount } from '@/features/account/hooks/useAccount';
import { useServices } from '@/services/ServicesProvider';
import { Button, Footnote, Notice, Text } from '@/shared/components';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';

import { OfferingPicker } from '../components/OfferingPicker';
import { PaywallFrame } from '../components/PaywallFrame';
import { ProBenefits } from '../components/ProBenefits';
import { OUTCOME_NOTICES } from '../constants/outcomes';
import { useEntitlementCheck } from '../hooks/useEntitlementCheck';
import { useIsPro } from '../hooks/useIsPro';
import { usePurchase } from '../hooks/usePurchase';

/** In a shorter window, the benefits would push the prices out of view. */
const BENEFITS_FIRST_MIN_HEIGHT = 700;

function ProConfirmation({ isRestored }) {
  const closeScreen = useCloseScreen();
  return (
    <PaywallFrame
      title={isRestored ? 'Pro is restored.' : 'You have Pro.'}
      footer={<Button label="Continue" onPress={closeScreen} />}
    >
      <Text variant="description">
        All of this is ready when you are. You can manage your subscription in Settings.
      </Text>
      <ProBenefits />
    </PaywallFrame>
  );
}

export function PaywallScreen({ navigation }) {
  const { subscriptions } = useServices();
  const account = useAccount();
  const isPro = useIsPro();
  const shouldLeadWithBenefits = useWindowDimensions().height >= BENEFITS_FIRST_MIN_HEIGHT;
  const { status, buyOffering, restorePurchases } = usePurchase();
  const offeringsQuery = useQuery({ queryKey: ['offerings'], queryFn: () => subscriptions.getOfferings() });
  const [selectedId, setSelectedId] = useState(null);
  const offerings = offeringsQuery.data ?? [];
  const offering = offerings.find(({ id }) => id === selectedId) ?? offerings[0];

  // Pro can have started or ended since the app last came to the foreground.
  useEntitlementCheck();

  if (isPro) return <ProConfirmation isRestored={status === 'restored'} />;

  const footer = (
    <>
      {status in OUTCOME_NOTICES && <Notice {...OUTCOME_NOTICES[status]} />}
      {offering && (
        <Button
          label="Buy Pro"
          isBusy={status === 'purchasing'}
          isDisabled={status === 'pending'}
          onPress={() => (account ? buyOffering(offering.id) : navigation.navigate('CreateAccount'))}
        />
      )}
      <Button
        variant={offering ? 'plain' : 'secondary'}
        label="Restore purchases"
        isBusy={status === 'restoring'}
        onPress={() => (account ? restorePurchases() : navigation.navigate('SignIn'))}
      />
      <Footnote>
        {offering && `Renews at ${offering.price} a ${offering.period} until you cancel.\n`}Tracking is always
        free.
      </Footnote>
    </>
  );

  return (
    <PaywallFrame title={'Support that grows\nwith you.'} footer={footer}>
      {shouldLeadWithBenefits && <ProBenefits />}
      <OfferingPicker offeringsQuery={offeringsQuery} selectedId={offering?.id} onSelect={setSelectedId} />
      {!shouldLeadWithBenefits && <ProBenefits />}
    </PaywallFrame>
  );
}
