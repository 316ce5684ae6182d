import { useController } from 'react-hook-form';

/**
 * Binds a field `component` to the react-hook-form field `name`. Other props go to the component.
 * Leaving a field empty does not validate it, so a required field shows its error only on submit.
 */
const FormField = ({ component: Field, control, name, onBlur, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name });

  function validateField() {
    if (field.value !== '') {
      field.onBlur();
    }
    onBlur?.();
  }

  return (
    <Field
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onBlur={validateField}
      {...fieldProps}
    />
  );
};

export default FormField;
