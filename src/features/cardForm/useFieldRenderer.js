import noop from 'lodash/noop';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import FormField from '../../components/fields/FormField';
import { selectCurrencySymbol } from '../settings/settingsSlice';
import { CARD_FIELDS, isTextField } from './cardFields';
import { isFieldVisible } from './cardFormValues';

/**
 * Returns `renderField(name, props?)`, which renders one field of a useCardForm result, or null if
 * the field does not apply. A layout only decides where each field goes.
 */
export function useFieldRenderer({ form: { control }, fieldFocus, isSaving }, sharedProps) {
  const currencySymbol = useSelector(selectCurrencySymbol);
  const [sport, condition] = useWatch({ control, name: ['sport', 'condition'] });

  return function renderField(name, fieldProps) {
    if (!isFieldVisible(name, { sport, condition })) {
      return null;
    }
    return (
      <FormField
        control={control}
        name={name}
        {...CARD_FIELDS[name]}
        {...(isTextField(name) && fieldFocus.getTextFieldProps(name))}
        {...(name === 'purchasePrice' && { currencySymbol })}
        // A change during a save would be cleared with the form. editable={false} closes the keyboard.
        {...(isSaving && { onChange: noop })}
        {...sharedProps}
        {...fieldProps}
      />
    );
  };
}
