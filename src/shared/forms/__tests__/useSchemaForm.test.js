import { act, renderHook } from '@testing-library/react-native';
import * as yup from 'yup';

import { useSchemaForm } from '../useSchemaForm';

const schema = yup.object({ limit: yup.number(), amount: yup.number().max(yup.ref('limit')) });

describe('useSchemaForm', () => {
  it.each([
    ['clears an error that a change of another field corrects', 5, false],
    ['keeps an error that a change of another field does not correct', 2, true],
  ])('%s', async (_description, limit, isExpectedInvalid) => {
    const { result } = renderHook(() => useSchemaForm({ schema, defaultValues: { limit: 1, amount: 3 } }));
    await act(() => result.current.trigger());

    await act(async () => result.current.setValue('limit', limit));

    expect(result.current.getFieldState('amount').invalid).toBe(isExpectedInvalid);
  });
});
