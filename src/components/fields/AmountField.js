import { parseAmount } from '../../utils/parseAmount';
import TextField from './TextField';

const WIDTH_WITHOUT_SYMBOL = 118;
const SYMBOL_CHARACTER_WIDTH = 12;

/** Returns the FieldRow width that shows the largest amount in full beside `currencySymbol`. */
export function getAmountFieldWidth(currencySymbol) {
  return WIDTH_WITHOUT_SYMBOL + currencySymbol.length * SYMBOL_CHARACTER_WIDTH;
}

/** A TextField for money. Valid text becomes the normalized amount when the field loses focus. */
const AmountField = ({ currencySymbol, value, onChange, onBlur, ...fieldProps }) => {
  function normalizeAmount() {
    const { value: amount } = parseAmount(value);
    if (amount !== undefined && amount !== value) {
      onChange(amount);
    }
    onBlur?.();
  }

  return (
    <TextField
      prefix={currencySymbol}
      keyboardType="decimal-pad"
      returnKeyType="done"
      value={value}
      onChange={onChange}
      onBlur={normalizeAmount}
      {...fieldProps}
    />
  );
};

export default AmountField;
