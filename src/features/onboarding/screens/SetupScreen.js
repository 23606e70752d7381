import { usePreventRemove } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, ErrorText, IconButton, ProgressBar, Row, ScreenFrame, Text } from '@/shared/components';
import { useFormSubmit } from '@/shared/forms';
import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { useToday } from '@/shared/hooks/useNow';
import { space } from '@/shared/theme';

import { completeSetup } from '../actions';
import { SETUP_STEPS } from '../constants/steps';
import { useSetupForm } from '../hooks/useSetupForm';

function SetupWizard({ today }) {
  const closeScreen = useCloseScreen();
  const { form, schema, stepIndex, goToStep } = useSetupForm(today);
  const { title, description, Content } = SETUP_STEPS[stepIndex];
  const stepNumber = stepIndex + 1;
  const isLastStep = stepNumber === SETUP_STEPS.length;

  // The back button, the iOS swipe and Android's back button all return one step.
  usePreventRemove(stepIndex > 0, () => goToStep(stepIndex - 1));
  const { submitForm, isSubmitting, failureMessage } = useFormSubmit({
    form,
    onSubmit: isLastStep ? completeSetup : () => goToStep(stepIndex + 1),
  });

  const header = (
    <Row gap={space.gap}>
      <IconButton icon={ChevronLeftIcon} label="Back" onPress={closeScreen} />
      <ProgressBar progress={stepNumber / SETUP_STEPS.length} style={styles.progressBar} />
      <Text variant="caption" aria-live="polite">
        {stepNumber} of {SETUP_STEPS.length}
      </Text>
    </Row>
  );
  const footer = (
    <>
      <ErrorText message={failureMessage} />
      <Button
        label={isLastStep ? 'Finish setup' : 'Continue'}
        isBusy={isLastStep && isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScreenFrame body="form" bodyKey={stepIndex} header={header} footer={footer}>
        <Text variant="formTitle" role="heading" style={styles.title}>
          {title}
        </Text>
        <Text variant="description" style={styles.description}>
          {description}
        </Text>
        <Content schema={schema} />
      </ScreenFrame>
    </FormProvider>
  );
}

export function SetupScreen() {
  const today = useToday();
  return <SetupWizard key={today} today={today} />;
}

const styles = StyleSheet.create({
  progressBar: { flex: 1 },
  title: { marginTop: space.gap },
  description: { marginTop: -space.tiny, marginBottom: space.tiny },
});
