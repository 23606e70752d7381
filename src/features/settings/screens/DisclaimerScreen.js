import CalculatorIcon from 'lucide-react-native/icons/calculator';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import PhoneCallIcon from 'lucide-react-native/icons/phone-call';
import StethoscopeIcon from 'lucide-react-native/icons/stethoscope';

import { DetailScreen, InfoCard } from '@/shared/components';
import { ESTIMATE_NOTE, MEDICAL_DISCLAIMER } from '@/shared/copy/messages';
import { colors } from '@/shared/theme';

export function DisclaimerScreen() {
  return (
    <DetailScreen title="Disclaimer">
      <InfoCard
        icon={StethoscopeIcon}
        color={colors.medication}
        title="Not medical advice"
        text={MEDICAL_DISCLAIMER}
      />
      <InfoCard
        icon={PhoneCallIcon}
        color={colors.error}
        title="When to get urgent care"
        text="Call your local emergency number if you have chest pain, trouble breathing, fainting, a swollen face or throat or severe stomach pain, if you can’t keep fluids down, or if you have taken too much medication."
      />
      <InfoCard
        icon={CalculatorIcon}
        color={colors.calories}
        title="Figures are estimates"
        text={`${ESTIMATE_NOTE} A target from your clinician always comes before ours.`}
      />
      <InfoCard
        icon={MessageCircleIcon}
        title="Guidance is general"
        text="The coach and the workouts are educational, and have not been reviewed by a clinician. Stop any exercise that hurts."
      />
    </DetailScreen>
  );
}
