import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { useSchemaForm } from '../../components/fields/useSchemaForm';
import { useToast } from '../../components/ToastContext';
import { useCommit } from '../../store/useCommit';
import { sellCard, updateSale } from '../cards/cardsSlice';
import { selectDefaultFeeProfile, selectFeeProfiles } from '../feeProfiles/feeProfilesSlice';
import { previewSale } from './salePreview';
import { createSaleSchema } from './saleSchema';
import {
  createSaleTerms,
  findPlatform,
  getPlatformKey,
  hasFeeRate,
  listPlatforms,
} from './saleTerms';

const BLANK_VALUES = { salePrice: '', shippingCost: '', saleDate: null, typedFee: '' };

function getStoredValues(sale) {
  return {
    salePrice: sale.salePrice,
    platformKey: getPlatformKey(sale),
    shippingCost: sale.shippingCost,
    saleDate: sale.saleDate,
    typedFee: hasFeeRate(sale) ? '' : sale.feeAmount,
  };
}

/**
 * Holds the form that sells `card` or edits its sale. `previews` has the result of previewSale for
 * each selectable platform, and `preview` is the selected one.
 */
export function useSaleForm(card, onSaved) {
  const { sale, purchasePrice } = card;
  const profiles = useSelector(selectFeeProfiles);
  const defaultProfile = useSelector(selectDefaultFeeProfile);
  const { commitAction, isPending } = useCommit();
  const { showSuccess } = useToast();

  const platforms = useMemo(() => listPlatforms(profiles, sale), [profiles, sale]);
  const schema = useMemo(() => createSaleSchema(card, platforms), [card, platforms]);
  const form = useSchemaForm(schema, {
    defaultValues: sale
      ? getStoredValues(sale)
      : { ...BLANK_VALUES, platformKey: defaultProfile.id },
  });

  const values = schema.cast(useWatch({ control: form.control }));
  const previews = platforms.map((platform) => previewSale(values, platform, purchasePrice));
  const selectedPlatform = findPlatform(platforms, values.platformKey);

  async function commitSale(validValues) {
    const terms = createSaleTerms(validValues, selectedPlatform);
    if (await commitAction(sale ? updateSale(card.id, terms) : sellCard(card.id, terms))) {
      onSaved();
      showSuccess(sale ? 'Sale updated' : 'Sale recorded');
    }
  }

  return {
    form,
    isPending,
    preview: findPlatform(previews, values.platformKey),
    previews,
    isFeeCalculated: values.typedFee === '',
    isFeeResettable: hasFeeRate(selectedPlatform),
    saveSale: form.handleSubmit(commitSale),
  };
}
