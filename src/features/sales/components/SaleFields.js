import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import AmountField, { getAmountFieldWidth } from '../../../components/fields/AmountField';
import DateField from '../../../components/fields/DateField';
import FieldRow from '../../../components/fields/FieldRow';
import FormField from '../../../components/fields/FormField';
import SelectField from '../../../components/fields/SelectField';
import { colors, fonts, getProfitColor } from '../../../theme/theme';
import { formatProfit, ZERO_AMOUNT } from '../../../utils/money';
import { getPlatformKey } from '../saleTerms';

/** The price, platform, shipping and date of a sale. Each of `previews` is a platform option. */
const SaleFields = ({ control, previews, currencySymbol, shouldFocusPrice }) => {
  const platformOptions = previews.map((preview) => ({
    value: getPlatformKey(preview),
    label: preview.platformNameAtSale,
    detail: preview.profit && formatProfit(preview.profit, currencySymbol),
    detailColor: getProfitColor(preview.profit),
  }));
  const minWidths = [getAmountFieldWidth(currencySymbol)];

  return (
    <>
      <FieldRow minWidths={minWidths}>
        <FormField
          component={AmountField}
          control={control}
          name="salePrice"
          label="Sale price"
          currencySymbol={currencySymbol}
          autoFocus={shouldFocusPrice}
          hasScrollMargin={false}
          inputStyle={styles.salePrice}
        />
        <FormField
          component={SelectField}
          control={control}
          name="platformKey"
          label="Platform"
          options={platformOptions}
        />
      </FieldRow>
      <AppText variant="caption" color={colors.textSecondary}>
        Sale price includes shipping the buyer paid.
      </AppText>
      <FieldRow minWidths={minWidths}>
        <FormField
          component={AmountField}
          control={control}
          name="shippingCost"
          label="Shipping cost"
          currencySymbol={currencySymbol}
          placeholder={ZERO_AMOUNT}
        />
        <FormField component={DateField} control={control} name="saleDate" label="Sale date" />
      </FieldRow>
    </>
  );
};

const styles = StyleSheet.create({
  salePrice: { fontFamily: fonts.bold },
});

export default SaleFields;
