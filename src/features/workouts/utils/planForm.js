import * as yup from 'yup';

import { createTextRule } from '@/shared/forms';

import { MAX_PLAN_TITLE_LENGTH } from '../constants/limits';

export const planTitleFormSchema = yup.object({
  title: createTextRule({ maxLength: MAX_PLAN_TITLE_LENGTH }).required('Enter a name for this plan.'),
});
