import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { useSchemaForm } from '@/shared/forms';
import { runWithRetry } from '@/shared/utils/writes';

import { MEDICATION_STEP_INDEX, SETUP_STEPS } from '../constants/steps';
import { setupDraftStore } from '../store';
import { createBlankAnswers, isDoseDay } from '../utils/answers';
import { createSetupSchema } from '../utils/createSetupSchema';

function readInitialDraft(today) {
  const blankAnswers = createBlankAnswers(getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric');
  const draft = setupDraftStore.getValue() ?? { stepIndex: 0, date: today, answers: {} };
  const answers = { ...blankAnswers, ...draft.answers };
  if (draft.date === today) return { stepIndex: draft.stepIndex, answers };

  // Yesterday's answer about "today's dose" would mark the wrong dose, so the question is asked again.
  return {
    stepIndex: isDoseDay(answers, today) ? Math.min(draft.stepIndex, MEDICATION_STEP_INDEX) : draft.stepIndex,
    answers: { ...answers, isDoseTakenToday: null },
  };
}

/** Holds the answers and the current step, and stores both on every change. Remount it when `today` changes. */
export function useSetupForm(today) {
  const [initialDraft] = useState(() => readInitialDraft(today));
  const [stepIndex, setStepIndex] = useState(initialDraft.stepIndex);
  const fieldNames = SETUP_STEPS.slice(0, stepIndex + 1).flatMap((step) => step.fieldNames);
  const schema = createSetupSchema({ fieldNames, today });
  const form = useSchemaForm({ schema, defaultValues: initialDraft.answers });
  const { getValues, reset, subscribe } = form;

  useEffect(() => {
    const saveDraft = () =>
      runWithRetry(() => setupDraftStore.saveValue({ stepIndex, date: today, answers: getValues() }));
    saveDraft();
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [getValues, subscribe, stepIndex, today]);

  function goToStep(nextStepIndex) {
    // Leaves the submitted state, in which each keystroke of the next step would show an error.
    reset(getValues());
    setStepIndex(nextStepIndex);
  }

  return { form, schema, stepIndex, goToStep };
}
