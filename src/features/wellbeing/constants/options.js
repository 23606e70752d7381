import FaceExpressionlessIcon from 'lucide-react-native/icons/face-expressionless';
import FaceGrinningIcon from 'lucide-react-native/icons/face-grinning';
import FaceNeutralIcon from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowningIcon from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmilingIcon from 'lucide-react-native/icons/face-slightly-smiling';

export const CHECKIN_NOTE_MAX_LENGTH = 500;

export const MOOD_OPTIONS = [
  { value: 1, label: 'Rough', icon: FaceSlightlyFrowningIcon },
  { value: 2, label: 'Low', icon: FaceExpressionlessIcon },
  { value: 3, label: 'Okay', icon: FaceNeutralIcon },
  { value: 4, label: 'Good', icon: FaceSlightlySmilingIcon },
  { value: 5, label: 'Great', icon: FaceGrinningIcon },
];

function createScaleOptions(scaleName, labels) {
  return labels.map((label, index) => ({
    value: index + 1,
    label,
    accessibilityLabel: `${label} ${scaleName}`,
  }));
}

const SCALE_LABELS = ['Very low', 'Low', 'Usual', 'High', 'Very high'];

export const ENERGY_OPTIONS = createScaleOptions('energy', SCALE_LABELS);
export const APPETITE_OPTIONS = createScaleOptions('appetite', SCALE_LABELS);

export const SYMPTOM_OPTIONS = [
  { value: 'nausea', label: 'Nausea' },
  { value: 'constipation', label: 'Constipation' },
  { value: 'tiredness', label: 'Tiredness' },
  { value: 'diarrhoea', label: 'Diarrhoea' },
  { value: 'vomiting', label: 'Vomiting' },
  { value: 'stomach_pain', label: 'Stomach pain' },
  { value: 'heartburn', label: 'Heartburn' },
  { value: 'burping', label: 'Burping' },
  { value: 'bloating', label: 'Bloating' },
  { value: 'headache', label: 'Headache' },
  { value: 'dizziness', label: 'Dizziness' },
];

export const SEVERITY_OPTIONS = [
  { value: 'mild', label: 'Mild' },
  { value: 'moderate', label: 'Moderate' },
  { value: 'severe', label: 'Severe' },
];
