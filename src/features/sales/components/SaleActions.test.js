import { screen } from '@testing-library/react-native';
import { buildSoldCard, CUSTOM_PROFILE } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { readStoredSale } from '../../../../test/saleActions';
import { fillFields, openCard, pressButton, selectOption } from '../../../../test/userActions';
import { BUILT_IN_PROFILES } from '../../feeProfiles/builtInProfiles';

const [EBAY_PROFILE] = BUILT_IN_PROFILES;
const TYPED_FEE_TERMS = { feePercentAtSale: null, feeFixedAtSale: null, feeAmount: '8.20' };
const IMPORTED_TERMS = { ...TYPED_FEE_TERMS, platformId: null, platformNameAtSale: 'Card show' };

async function openSoldCard(termOverrides, feeProfiles = BUILT_IN_PROFILES) {
  const services = await renderApp({ cards: [buildSoldCard({}, termOverrides)], feeProfiles });
  await openCard();
  return services;
}

async function openEditSale(termOverrides, feeProfiles) {
  const services = await openSoldCard(termOverrides, feeProfiles);
  await pressButton('Edit sale');
  return services;
}

describe('Edit sale', () => {
  test.each([
    ['has another rate', [EBAY_PROFILE]],
    ['is renamed', [{ ...EBAY_PROFILE, name: 'eBay Store' }]],
    ['is archived', [{ ...EBAY_PROFILE, archived: true }, CUSTOM_PROFILE]],
    ['is deleted', [CUSTOM_PROFILE]],
  ])('keeps the stored name and rate when the profile %s', async (state, feeProfiles) => {
    const services = await openEditSale({}, feeProfiles);

    await fillFields({ 'Sale price': '100' });
    await pressButton('Save Sale');

    expect(await readStoredSale(services)).toMatchObject({
      platformNameAtSale: 'eBay',
      feePercentAtSale: '13',
      feeAmount: '13.30',
      profit: '72.70',
      saleDate: '2027-01-05',
    });
  });

  test('copies the rate of a newly selected platform', async () => {
    const services = await openEditSale();

    await selectOption('Platform', /^Mercari/);
    await pressButton('Save Sale');

    expect(await readStoredSale(services)).toMatchObject({
      platformNameAtSale: 'Mercari',
      feePercentAtSale: '10',
      feeAmount: '5.00',
    });
  });

  test('keeps the platform and fee of an imported sale', async () => {
    const services = await openEditSale(IMPORTED_TERMS);

    await fillFields({ 'Sale price': '100' });
    await pressButton('Save Sale');

    expect(await readStoredSale(services)).toMatchObject({ ...IMPORTED_TERMS, profit: '77.80' });
  });

  test('requires the fee of a platform without a rate', async () => {
    await openEditSale(IMPORTED_TERMS);

    await fillFields({ 'Fee from your statement': '' });
    await pressButton('Save Sale');

    expect(screen.getByText('Enter the fee. 0 is OK.')).toBeOnTheScreen();
  });

  test('requires the fee again after a reset on another platform', async () => {
    await openEditSale(IMPORTED_TERMS);
    await selectOption('Platform', /^Mercari/);
    await pressButton('Reset fee');

    await selectOption('Platform', 'Card show');
    await pressButton('Save Sale');

    expect(screen.getByText('Enter the fee. 0 is OK.')).toBeOnTheScreen();
  });

  test("Reset fee applies the profile's current rate to a stored typed fee", async () => {
    const services = await openEditSale(TYPED_FEE_TERMS);

    await pressButton('Reset fee');
    await pressButton('Save Sale');

    expect(await readStoredSale(services)).toMatchObject({
      feePercentAtSale: '13.25',
      feeAmount: '7.03',
    });
  });

  test('the fee field reopens empty after Reset fee', async () => {
    await openEditSale(TYPED_FEE_TERMS);
    await pressButton('Reset fee');

    await pressButton(/^eBay fee/);

    expect(screen.getByLabelText('Fee from your statement')).toHaveDisplayValue('');
  });
});

test('Keep Sale cancels Undo sale', async () => {
  const services = await openSoldCard();

  await pressButton('Undo sale');
  await pressButton('Keep Sale');

  expect(await readStoredSale(services)).toMatchObject({ salePrice: '50.00' });
});
