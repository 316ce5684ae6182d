import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

/**
 * Returns a react-hook-form form that validates a field against the yup `schema` on its first
 * blur, on each later change and on submit. `formOptions` go to useForm.
 */
export function useSchemaForm(schema, formOptions) {
  return useForm({ resolver: yupResolver(schema), mode: 'onTouched', ...formOptions });
}
