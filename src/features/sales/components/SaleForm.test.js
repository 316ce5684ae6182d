import { screen } from '@testing-library/react-native';
import { buildCard, CUSTOM_PROFILE } from '../../../../test/builders';
import {
  readPlatformOptions,
  readStoredSale,
  renderFilledSheet,
  renderSellSheet,
} from '../../../../test/saleActions';
import { getPicker } from '../../../../test/screenQueries';
import {
  fillFields,
  openCard,
  pressButton,
  selectDate,
  selectOption,
  typeText,
} from '../../../../test/userActions';
import { BUILT_IN_PROFILES } from '../../feeProfiles/builtInProfiles';

const [EBAY_PROFILE, STOCKX_PROFILE] = BUILT_IN_PROFILES;
const PROFILES_WITH_EBAY_ARCHIVED = [{ ...EBAY_PROFILE, archived: true }, STOCKX_PROFILE];

async function typeFee(text) {
  await pressButton(/^eBay fee/);
  await fillFields({ 'Fee from your statement': text });
}

describe('preview', () => {
  test.each([
    ['12.50', '50', 'Profit, +$30.47, 243.8% ROI'],
    ['1.00', '0,25', 'Loss, −$1.00, −100% ROI'],
    ['0.00', '10', 'Profit, +$8.27, — ROI'],
    ['10.00', '1,234', 'Profit, —, — ROI'],
  ])('a cost of %s and the price "%s" show "%s"', async (purchasePrice, text, expectedLabel) => {
    await renderSellSheet({ cards: [buildCard({ purchasePrice })] });

    await typeText('Sale price', text);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('shows no profit while the shipping cost is invalid', async () => {
    await renderFilledSheet('50', 'abc');

    expect(screen.getByLabelText('Profit, —, — ROI')).toBeOnTheScreen();
  });

  test('includes shipping in the break-even price', async () => {
    await renderSellSheet({ cards: [buildCard({ purchasePrice: '12.50' })] });

    await typeText('Shipping cost', '4');

    expect(screen.getByText('Break-even on eBay: $19.49')).toBeOnTheScreen();
  });
});

describe('platform', () => {
  test('shows the profit on each platform', async () => {
    await renderFilledSheet('50', '4');

    expect(await readPlatformOptions()).toEqual([
      'eBay, +$28.97',
      'StockX, +$30.00',
      'COMC, +$28.75',
      'MySlabs, +$32.76',
      'Mercari, +$31.00',
      'Other (no fee), +$36.00',
    ]);
  });

  test('omits an archived profile', async () => {
    await renderSellSheet({ feeProfiles: PROFILES_WITH_EBAY_ARCHIVED });

    expect(await readPlatformOptions()).toEqual(['StockX']);
  });

  test('defaults to the platform of the last sale', async () => {
    await renderSellSheet({ cards: [buildCard(), buildCard({ playerName: 'D. Okafor' })] });
    await selectOption('Platform', 'Mercari');
    await fillFields({ 'Sale price': '50' });
    await pressButton('Confirm Sale');
    await pressButton('Back');

    await openCard('D. Okafor');
    await pressButton('Sell');

    expect(getPicker('Platform')).toHaveAccessibilityValue({ text: 'Mercari' });
  });

  test.each([
    ['archived', EBAY_PROFILE.id],
    ['deleted', CUSTOM_PROFILE.id],
    ['null', null],
  ])(
    'defaults to the first active profile if the last one is %s',
    async (state, lastPlatformId) => {
      await renderSellSheet({
        feeProfiles: PROFILES_WITH_EBAY_ARCHIVED,
        settings: { lastPlatformId },
      });

      expect(getPicker('Platform')).toHaveAccessibilityValue({ text: 'StockX' });
    },
  );
});

describe('typed fee', () => {
  test('is stored without a rate', async () => {
    const services = await renderFilledSheet('55', '5');

    await typeFee('8,20');
    await pressButton('Confirm Sale');

    expect(await readStoredSale(services)).toMatchObject({
      feePercentAtSale: null,
      feeFixedAtSale: null,
      feeAmount: '8.20',
      profit: '31.80',
    });
  });

  test('is capped at the sale price', async () => {
    await renderFilledSheet('55');

    await typeFee('80');

    expect(screen.getByLabelText('Fee as entered, −$55.00')).toBeOnTheScreen();
  });

  test('is kept when the platform changes', async () => {
    await renderFilledSheet('55');
    await typeFee('8.20');

    await selectOption('Platform', /^Mercari/);

    expect(screen.getByLabelText('Fee as entered, −$8.20')).toBeOnTheScreen();
  });

  test.each(['8.20', 'abc'])('Reset fee replaces "%s" with the calculated fee', async (text) => {
    const services = await renderFilledSheet('50');
    await typeFee(text);

    await pressButton('Reset fee');
    await pressButton('Confirm Sale');

    expect(await readStoredSale(services)).toMatchObject({
      feePercentAtSale: '13.25',
      feeAmount: '7.03',
    });
  });
});

describe('validation', () => {
  test.each([
    ['', '', 'Enter the sale price.'],
    ['1000000.01', '', 'Enter 1,000,000 or less.'],
    ['50', '-4', "Can't be negative. Enter 0 or more."],
  ])('rejects the price "%s" with shipping "%s"', async (price, shipping, expectedMessage) => {
    const services = await renderFilledSheet(price, shipping);

    await pressButton('Confirm Sale');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredSale(services)).toBeNull();
  });

  test.each([
    ['2026-12-05', 'Pick a date on or after the purchase, Dec 6, 2026.'],
    ['2027-01-10', "Pick a date that isn't in the future."],
  ])('rejects the sale date %s', async (date, expectedMessage) => {
    const services = await renderFilledSheet('50');

    await selectDate('Sale date', date);
    await pressButton('Confirm Sale');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await readStoredSale(services)).toBeNull();
  });

  test('accepts a sale on the purchase date', async () => {
    const services = await renderFilledSheet('50');

    await selectDate('Sale date', '2026-12-06');
    await pressButton('Confirm Sale');

    expect(await readStoredSale(services)).toMatchObject({ saleDate: '2026-12-06' });
  });
});
