import { useState } from 'react';
import { isTextField } from './cardFields';
import { isFieldVisible } from './cardFormValues';

/** Tracks and moves the focus of `form`, whose fields appear on screen in `fieldOrder`. */
export function useFieldFocus(form, fieldOrder) {
  const [focusedName, setFocusedName] = useState(null);

  function focusNextField(currentName) {
    const values = form.getValues();
    const nextName = fieldOrder
      .slice(fieldOrder.indexOf(currentName) + 1)
      .find((name) => isTextField(name) && isFieldVisible(name, values));
    if (nextName) {
      form.setFocus(nextName);
    }
  }

  function focusFirstError(errors) {
    form.setFocus(fieldOrder.find((name) => errors[name]));
  }

  function getTextFieldProps(name) {
    return {
      onFocus: () => setFocusedName(name),
      onBlur: () => setFocusedName((currentName) => (currentName === name ? null : currentName)),
      onSubmitEditing: () => focusNextField(name),
    };
  }

  return { focusedName, focusNextField, focusFirstError, getTextFieldProps };
}
