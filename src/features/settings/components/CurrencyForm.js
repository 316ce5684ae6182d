import { useWatch } from 'react-hook-form';
import FormField from '../../../components/fields/FormField';
import TextField from '../../../components/fields/TextField';
import { useSchemaForm } from '../../../components/fields/useSchemaForm';
import KeyValueRow from '../../../components/KeyValueRow';
import Panel from '../../../components/Panel';
import SheetForm from '../../../components/SheetForm';
import { useCommit } from '../../../store/useCommit';
import { formatAmount, NO_VALUE } from '../../../utils/money';
import { COMMON_CURRENCIES, currencySchema, MAX_SYMBOL_LENGTH } from '../currencySymbols';
import { updateSettings } from '../settingsSlice';
import CurrencyGrid from './CurrencyGrid';

const EXAMPLE_AMOUNT = '1250.00';

function createFormValues(symbol) {
  return COMMON_CURRENCIES.some((currency) => currency.symbol === symbol)
    ? { commonSymbol: symbol, customSymbol: '' }
    : { commonSymbol: COMMON_CURRENCIES[0].symbol, customSymbol: symbol };
}

const getSymbol = ({ commonSymbol, customSymbol }) => customSymbol || commonSymbol;

/** The content of the currency sheet: replaces `currencySymbol` with a common or a custom one. */
const CurrencyForm = ({ currencySymbol, onClose }) => {
  const { commitAction, isPending } = useCommit();
  const form = useSchemaForm(currencySchema, { defaultValues: createFormValues(currencySymbol) });
  const values = useWatch({ control: form.control });
  const selectedSymbol = currencySchema.isValidSync(values)
    ? getSymbol(currencySchema.cast(values))
    : null;

  const saveSymbol = form.handleSubmit(async (validValues) => {
    if (await commitAction(updateSettings({ currencySymbol: getSymbol(validValues) }))) {
      onClose();
    }
  });

  return (
    <SheetForm
      title="Currency symbol"
      subtitle="Amounts are not converted."
      submitLabel="Save"
      hasChanges={form.formState.isDirty}
      isPending={isPending}
      onSubmit={saveSymbol}
      onClose={onClose}
    >
      <CurrencyGrid
        selectedSymbol={selectedSymbol}
        onSelect={(symbol) => form.reset(createFormValues(symbol), { keepDefaultValues: true })}
      />
      <FormField
        component={TextField}
        control={form.control}
        name="customSymbol"
        label="Your own symbol"
        placeholder={`Up to ${MAX_SYMBOL_LENGTH} characters, like zł`}
        autoCapitalize="none"
        returnKeyType="done"
        onSubmitEditing={() => saveSymbol()}
      />
      <Panel>
        <KeyValueRow
          label="Looks like"
          value={selectedSymbol ? formatAmount(EXAMPLE_AMOUNT, selectedSymbol) : NO_VALUE}
        />
      </Panel>
    </SheetForm>
  );
};

export default CurrencyForm;
