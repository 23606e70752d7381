import { useNavigation } from '@react-navigation/native';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import SparklesIcon from 'lucide-react-native/icons/sparkles';

import { useServices } from '@/services/ServicesProvider';
import { GroupRow, RowGroup, SectionHeader } from '@/shared/components';
import { colors } from '@/shared/theme';
import { showToast } from '@/shared/utils/toast';

import { useIsPro } from '../hooks/useIsPro';

export function SubscriptionSection() {
  const { navigate } = useNavigation();
  const { subscriptions } = useServices();
  const isPro = useIsPro();

  async function openStore() {
    try {
      await subscriptions.openStore();
    } catch (error) {
      console.error(error);
      showToast({ message: 'We couldn’t open the store on this phone.', isError: true });
    }
  }

  // A subscription outlives sign-out and account deletion, so everyone can reach the store.
  return (
    <>
      <SectionHeader title="Subscription" />
      <RowGroup>
        <GroupRow
          icon={SparklesIcon}
          label="Evenpace Pro"
          value={isPro ? 'Active' : undefined}
          onPress={() => navigate('Paywall')}
        />
        <GroupRow
          icon={CreditCardIcon}
          label="Manage subscription"
          accessory={<ExternalLinkIcon color={colors.textFaint} size={18} />}
          onPress={openStore}
        />
      </RowGroup>
    </>
  );
}
