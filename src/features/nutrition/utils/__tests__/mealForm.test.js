import { mealFormSchema } from '../mealForm';

const BLANK_VALUES = { name: '', kcal: '', proteinG: '', carbsG: '', fatG: '', isFavourite: false };

it.each([
  [{ carbsG: '620' }, 'Enter carbs between 0 and 500 g.'],
  [{ name: ' ' }, 'Enter a name or at least one amount.'],
  [{ kcal: '300', isFavourite: true }, 'Give your favourite a name.'],
])('rejects %j', async (values, expectedMessage) => {
  await expect(mealFormSchema.validate({ ...BLANK_VALUES, ...values })).rejects.toThrow(expectedMessage);
});
