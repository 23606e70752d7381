import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/** Returns a react-hook-form instance whose submitted values are validated and converted by `schema`. */
export function useSchemaForm({ schema, defaultValues }) {
  return useForm({ resolver: yupResolver(schema), defaultValues });
}
