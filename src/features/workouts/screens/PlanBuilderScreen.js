import { useState } from 'react';

import { useProfile } from '@/features/profile/hooks/useProfile';
import { useServices } from '@/services/ServicesProvider';
import { createTimestamp } from '@/shared/utils/dates';
import { createId } from '@/shared/utils/ids';
import { showToast } from '@/shared/utils/toast';

import { PlanPreviewForm } from '../components/PlanPreviewForm';
import { PlanQuestionsForm } from '../components/PlanQuestionsForm';
import { generatePlan } from '../services/generatePlan';
import { planStore } from '../store';
import { createUniqueTitle, subtractLimitations } from '../utils/plans';

export function PlanBuilderScreen() {
  const { api } = useServices();
  const { goal, workoutPreferences } = useProfile();
  const [preferences, setPreferences] = useState({ goal, ...workoutPreferences });
  const [draft, setDraft] = useState(null);
  const [typedTitle, setTypedTitle] = useState('');

  async function generateDraft(nextPreferences) {
    setPreferences(nextPreferences);
    const plan = await generatePlan({ api, preferences: nextPreferences, seed: Date.now() });
    setDraft({ ...plan, title: typedTitle || createUniqueTitle(plan.title, planStore.getRecords()) });
  }

  function returnToQuestions(title) {
    if (title !== draft.title) setTypedTitle(title.trim());
    setDraft(null);
  }

  async function savePlan({ title, exercises }) {
    await planStore.saveRecord({
      id: createId(),
      title,
      createdAt: createTimestamp(new Date()),
      starter: false,
      preferences,
      waivedLimitations: subtractLimitations(workoutPreferences.limitations, preferences.limitations),
      exercises,
    });
    showToast({ message: 'Added to your plans' });
  }

  if (!draft) return <PlanQuestionsForm preferences={preferences} onGenerate={generateDraft} />;
  return (
    <PlanPreviewForm
      draft={draft}
      preferences={preferences}
      onSave={savePlan}
      onEditAnswers={returnToQuestions}
    />
  );
}
