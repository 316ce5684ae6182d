import AppText from '../../../components/AppText';
import AmountField from '../../../components/fields/AmountField';
import FormField from '../../../components/fields/FormField';
import { useSchemaForm } from '../../../components/fields/useSchemaForm';
import KeyValueRow from '../../../components/KeyValueRow';
import Panel from '../../../components/Panel';
import SheetForm from '../../../components/SheetForm';
import { useCommit } from '../../../store/useCommit';
import { colors } from '../../../theme/theme';
import { formatCount } from '../../../utils/formatText';
import { formatAmount } from '../../../utils/money';
import { finishLot, setLotPrice } from '../bulkBatchSlice';
import { summarizeLot } from '../lotAllocation';
import { createLotPriceSchema } from '../lotSchemas';

const LotBreakdown = ({ lot, currencySymbol }) => {
  const { typedTotal, remainder, shareCount } = summarizeLot(lot);
  const typedCount = lot.members.length - shareCount;
  return (
    <Panel>
      {typedCount > 0 && (
        <KeyValueRow
          label={`${formatCount(typedCount, 'card')} you priced`}
          value={formatAmount(typedTotal, currencySymbol)}
        />
      )}
      <KeyValueRow
        label={shareCount > 0 ? `Shared by ${formatCount(shareCount, 'card')}` : 'Not assigned yet'}
        value={formatAmount(remainder, currencySymbol)}
      />
    </Panel>
  );
};

/** The content of the lot sheet: sets, changes or clears the price of `lot`, which may be null. */
const LotPriceForm = ({ lot, currencySymbol, onFinishLot, onClose }) => {
  const { commitAction, isPending } = useCommit();
  const form = useSchemaForm(createLotPriceSchema(lot, currencySymbol), {
    defaultValues: { price: lot?.price ?? '' },
  });
  const hasMembers = lot !== null && lot.members.length > 0;

  const savePrice = form.handleSubmit(async ({ price }) => {
    if (await commitAction(price === null ? finishLot() : setLotPrice(price))) {
      onClose();
    }
  });

  // Finishing with an edited price on screen would fix the shares at the old price.
  const isFinishable = !form.formState.isDirty && hasMembers;

  return (
    <SheetForm
      title="One price for the lot"
      submitLabel="Set Price"
      secondaryButtonProps={isFinishable && { label: 'Finish lot', onPress: onFinishLot }}
      hasChanges={form.formState.isDirty}
      isPending={isPending}
      onSubmit={savePrice}
      onClose={onClose}
    >
      <AppText color={colors.textSecondary}>
        Cards you add from now on share this price evenly. A card with its own price keeps it.
      </AppText>
      <FormField
        component={AmountField}
        control={form.control}
        name="price"
        label="Lot price"
        currencySymbol={currencySymbol}
        autoFocus={!hasMembers}
        onSubmitEditing={() => savePrice()}
      />
      {hasMembers && <LotBreakdown lot={lot} currencySymbol={currencySymbol} />}
    </SheetForm>
  );
};

export default LotPriceForm;
