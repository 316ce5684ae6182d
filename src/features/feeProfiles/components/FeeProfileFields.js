import AmountField from '../../../components/fields/AmountField';
import FieldRow from '../../../components/fields/FieldRow';
import FormField from '../../../components/fields/FormField';
import TextField from '../../../components/fields/TextField';
import { ZERO_AMOUNT } from '../../../utils/money';
import { parseFeePercent } from '../feeProfileSchema';

const FeeProfileFields = ({ form, currencySymbol, shouldFocusName }) => {
  function normalizePercent() {
    const { value } = parseFeePercent(form.getValues('percent'));
    if (value !== undefined) {
      form.setValue('percent', value, { shouldDirty: true });
    }
  }

  return (
    <>
      <FormField
        component={TextField}
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={shouldFocusName}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('percent')}
      />
      <FieldRow>
        <FormField
          component={TextField}
          control={form.control}
          name="percent"
          label="Percent"
          suffix="%"
          keyboardType="decimal-pad"
          returnKeyType="done"
          onBlur={normalizePercent}
        />
        <FormField
          component={AmountField}
          control={form.control}
          name="fixed"
          label="Fixed amount"
          currencySymbol={currencySymbol}
          placeholder={ZERO_AMOUNT}
        />
      </FieldRow>
    </>
  );
};

export default FeeProfileFields;
