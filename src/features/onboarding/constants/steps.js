import { WorkoutPreferenceFields } from '@/features/profile/components/WorkoutPreferenceFields';

import { BodyStep } from '../components/BodyStep';
import { GoalStep } from '../components/GoalStep';
import { MedicationStep } from '../components/MedicationStep';
import { StartingPointStep } from '../components/StartingPointStep';
import { TargetsStep } from '../components/TargetsStep';

/** `fieldNames` are the answers that must be valid before the user leaves the step. */
export const SETUP_STEPS = [
  {
    title: 'What matters most to you?',
    description: 'It shapes your targets and workouts.',
    Content: GoalStep,
    fieldNames: ['goal'],
  },
  {
    title: 'A little about you',
    description: 'Used to work out your daily targets. It stays on this phone.',
    Content: BodyStep,
    fieldNames: ['sex', 'birthYear', 'heightCm', 'weightKg'],
  },
  {
    title: 'How do you take your medication?',
    description: 'Enter the routine your clinician gave you.',
    Content: MedicationStep,
    fieldNames: ['routine', 'weekday', 'name', 'isDoseTakenToday'],
  },
  {
    title: 'Your starting point',
    description: 'Everything here is optional.',
    Content: StartingPointStep,
    fieldNames: ['goalWeightKg', 'treatmentStartDate', 'startWeightKg'],
  },
  {
    title: 'Workouts that fit you',
    description: 'We leave out exercises that don’t suit your body or your equipment.',
    Content: WorkoutPreferenceFields,
    fieldNames: [],
  },
  {
    title: 'Your daily targets',
    description: 'A starting point. You can change them any time in Settings.',
    Content: TargetsStep,
    fieldNames: [],
  },
];

export const MEDICATION_STEP_INDEX = SETUP_STEPS.findIndex((step) => step.Content === MedicationStep);
