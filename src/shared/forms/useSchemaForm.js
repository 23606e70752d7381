import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/** Returns a react-hook-form instance whose submitted values are validated and converted by `schema`. */
export function useSchemaForm({ schema, defaultValues }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });

  // react-hook-form validates only the field that changed, but a change can correct another field's error.
  useEffect(() => {
    function revalidateFields({ errors = {} }) {
      const invalidNames = Object.keys(errors);
      if (invalidNames.length > 0) form.trigger(invalidNames);
    }
    return form.subscribe({ formState: { values: true }, callback: revalidateFields });
  }, [form]);

  return form;
}
