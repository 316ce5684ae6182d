import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Panel from '../../../components/Panel';
import SheetForm from '../../../components/SheetForm';
import { colors, spacing } from '../../../theme/theme';
import CardThumbnail from '../../photos/components/CardThumbnail';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import { formatBreakEven } from '../saleText';
import { useSaleForm } from '../useSaleForm';
import ProfitRow from './ProfitRow';
import SaleBreakdown from './SaleBreakdown';
import SaleFields from './SaleFields';
import TypedFeeField from './TypedFeeField';

/** The content of the Sell sheet: sells `initialCard`, or edits its sale if it has one. */
const SaleForm = ({ initialCard, onClose }) => {
  // The stored card becomes Sold before the exit animation ends, which must not change the content.
  const [card] = useState(initialCard);
  const currencySymbol = useSelector(selectCurrencySymbol);
  const saleForm = useSaleForm(card, onClose);
  const { form, preview, previews } = saleForm;
  const [isEditingFee, setIsEditingFee] = useState(false);
  const hasFeeField = isEditingFee || !saleForm.isFeeCalculated;

  useEffect(() => {
    if (isEditingFee) {
      form.setFocus('typedFee');
    }
  }, [form, isEditingFee]);

  const editFee = () => setIsEditingFee(true);

  function resetFee() {
    form.setValue('typedFee', '', { shouldDirty: true, shouldValidate: true });
    setIsEditingFee(false);
  }

  return (
    <SheetForm
      title={card.sale ? 'Edit sale' : `Sell ${card.playerName}`}
      subtitle={formatBreakEven(preview, currencySymbol)}
      leading={<CardThumbnail card={card} width={34} />}
      summary={
        <Panel style={[styles.panel, styles.profitPanel]}>
          <ProfitRow profit={preview.profit} roi={preview.roi} currencySymbol={currencySymbol} />
        </Panel>
      }
      submitLabel={card.sale ? 'Save Sale' : 'Confirm Sale'}
      hasChanges={form.formState.isDirty}
      isPending={saleForm.isPending}
      onSubmit={saleForm.saveSale}
      onClose={onClose}
    >
      <SaleFields
        control={form.control}
        previews={previews}
        currencySymbol={currencySymbol}
        shouldFocusPrice={card.sale === null}
      />
      <Panel style={styles.panel}>
        <SaleBreakdown
          sale={preview}
          purchasePrice={card.purchasePrice}
          currencySymbol={currencySymbol}
          onEditFee={hasFeeField ? undefined : editFee}
          feeField={
            hasFeeField && (
              <TypedFeeField
                control={form.control}
                currencySymbol={currencySymbol}

                onFocus={editFee}
                onReset={saleForm.isFeeResettable ? resetFee : undefined}
              />
            )
          }
        />
      </Panel>
    </SheetForm>
  );
};

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.page },
  profitPanel: { paddingVertical: spacing.sm },
});

export default SaleForm;
