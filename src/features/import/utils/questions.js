import { WEIGHT_UNIT_OPTIONS } from '@/features/profile/constants/options';
import { formatDate } from '@/shared/utils/format';
import { findOption } from '@/shared/utils/options';

import { parseDateCell } from './parsing/dateCells';

function createWeightUnitQuestion(weightText) {
  return {
    title: 'Which unit do the weights use?',
    options: ['kg', 'lb'].map((unit) => ({
      ...findOption(WEIGHT_UNIT_OPTIONS, unit),
      description: `${weightText} means ${weightText} ${unit}`,
    })),
  };
}

function createDateOrderQuestion(dateText) {
  const dateByOrder = parseDateCell(dateText);
  return {
    title: 'How are the dates written?',
    options: [
      { value: 'DMY', label: 'Day first' },
      { value: 'MDY', label: 'Month first' },
    ].map((option) => ({
      ...option,
      description: `${dateText} means ${formatDate(dateByOrder[option.value], 'shortWithYear')}`,
    })),
  };
}

const QUESTION_FACTORY_BY_OPTION = {
  weightUnit: createWeightUnitQuestion,
  dateOrder: createDateOrderQuestion,
};

/** Each option shows how it would read a cell of the user's own file. */
export function listQuestions({ missingOptions, optionExamples }) {
  return missingOptions.map((name) => ({ name, ...QUESTION_FACTORY_BY_OPTION[name](optionExamples[name]) }));
}
