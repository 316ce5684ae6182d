import KeyValueRow from '../../../components/KeyValueRow';
import { formatDeduction, formatFeeLabel, formatOptionalAmount } from '../saleText';

/**
 * The price and deductions of `sale`, which is a Sale or a result of previewSale. `onEditFee` makes
 * the fee row a button, and `feeField` is rendered under that row.
 */
const SaleBreakdown = ({ sale, purchasePrice, currencySymbol, feeField, onEditFee }) => (
  <>
    <KeyValueRow label="Sale price" value={formatOptionalAmount(sale.salePrice, currencySymbol)} />
    <KeyValueRow
      label={formatFeeLabel(sale, currencySymbol)}
      value={formatDeduction(sale.feeAmount, currencySymbol)}
      onEdit={onEditFee}
    />
    {feeField}
    <KeyValueRow label="Shipping" value={formatDeduction(sale.shippingCost, currencySymbol)} />
    <KeyValueRow label="Purchase price" value={formatDeduction(purchasePrice, currencySymbol)} />
  </>
);

export default SaleBreakdown;
