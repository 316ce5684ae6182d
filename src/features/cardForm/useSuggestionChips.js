import { useWatch } from 'react-hook-form';
import { shallowEqual, useSelector } from 'react-redux';
import { selectSuggestions } from './suggestions';

/** Returns Chip props for each suggestion for the focused field of a useCardForm result. */
export function useSuggestionChips({ form, fieldFocus: { focusedName, focusNextField } }) {
  const values = useWatch({ control: form.control });
  const suggestions = useSelector(
    (state) => selectSuggestions(state, focusedName, values[focusedName] ?? ''),
    shallowEqual,
  );

  function applySuggestion(text) {
    form.setValue(focusedName, text, { shouldValidate: true });
    focusNextField(focusedName);
  }

  return suggestions.map((text) => ({ label: text, onPress: () => applySuggestion(text) }));
}
