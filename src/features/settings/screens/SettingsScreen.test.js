import { fireEvent, screen } from '@testing-library/react-native';
import { buildCard, buildSoldCard } from '../../../../test/builders';
import { settleApp } from '../../../../test/clock';
import { failWrites } from '../../../../test/fakeStorage';
import { renderApp } from '../../../../test/renderApp';
import { readStoredSettings } from '../../../../test/storedData';
import {
  getField,
  pressButton,
  pressSystemBack,
  pressTab,
  typeText,
} from '../../../../test/userActions';
import { BUILT_IN_PROFILES } from '../../feeProfiles/builtInProfiles';

const getSwitch = () => screen.getByRole('switch', { name: /^Anonymous usage statistics/ });
const getRadio = (name) => screen.getByRole('radio', { name });

async function pressElement(element) {
  fireEvent.press(element);
  await settleApp();
}

async function renderSettings(data) {
  const services = await renderApp(data);
  await pressTab('Settings');
  return services;
}

async function renderCurrencySheet(data) {
  const services = await renderSettings(data);
  await pressButton(/^Currency symbol/);
  return services;
}

describe('rows', () => {
  test('counts only active platforms', async () => {
    const [firstProfile, ...otherProfiles] = BUILT_IN_PROFILES;
    await renderSettings({ feeProfiles: [{ ...firstProfile, archived: true }, ...otherProfiles] });

    expect(screen.getByText('5 platforms')).toBeVisible();
  });

  test('counts sold and unsold cards', async () => {
    await renderSettings({ cards: [buildCard(), buildSoldCard()] });

    expect(screen.getByText('2 cards, for taxes or insurance')).toBeVisible();
  });

  test.each([
    [null, 'Not backed up yet'],
    ['2026-12-29T02:00:00.000Z', 'Last backup Dec 28, 2026'],
  ])('shows lastBackupAt %s as %j', async (lastBackupAt, expectedText) => {
    await renderSettings({ settings: { lastBackupAt } });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test("shows the app's name and version", async () => {
    await renderSettings();

    expect(screen.getByText(/^FlipSleeve \d+\.\d+\.\d+ /)).toBeVisible();
  });
});

describe('currency symbol', () => {
  test('stores a common symbol', async () => {
    const services = await renderCurrencySheet();

    await pressElement(getRadio('Euro, €'));
    await pressButton('Save');

    expect(await readStoredSettings(services)).toMatchObject({ currencySymbol: '€' });
  });

  test.each(['Dashboard', 'Cards'])('shows unconverted amounts with it on %s', async (tabName) => {
    await renderCurrencySheet({ cards: [buildCard({ purchasePrice: '12.50' }), buildSoldCard()] });

    await typeText('Your own symbol', ' ₹ ');
    await pressButton('Save');
    await pressTab(tabName);

    expect(screen.getAllByText('₹12.50')[0]).toBeVisible();
    expect(screen.queryAllByText(/\$/)).toHaveLength(0);
  });

  test('previews a custom symbol', async () => {
    await renderCurrencySheet();

    await typeText('Your own symbol', 'R$');

    expect(screen.getByLabelText('Looks like, R$1,250.00')).toBeOnTheScreen();
  });

  test('asks before system back discards a typed symbol', async () => {
    await renderCurrencySheet();
    await typeText('Your own symbol', 'R$');

    await pressSystemBack();

    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  test('asks before system back discards a selected symbol', async () => {
    await renderCurrencySheet();
    await pressElement(getRadio('Euro, €'));

    await pressSystemBack();

    expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
  });

  test('opens with a stored common symbol checked', async () => {
    await renderCurrencySheet({ settings: { currencySymbol: '£' } });

    expect(getRadio('Pound, £')).toBeChecked();
  });

  test('opens with a stored custom symbol in the field', async () => {
    await renderCurrencySheet({ settings: { currencySymbol: 'zł' } });

    expect(getField('Your own symbol')).toHaveDisplayValue('zł');
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('replaces a custom symbol with a common one', async () => {
    const services = await renderCurrencySheet({ settings: { currencySymbol: 'zł' } });

    await pressElement(getRadio('Pound, £'));
    await pressButton('Save');

    expect(await readStoredSettings(services)).toMatchObject({ currencySymbol: '£' });
  });

  test('stores a custom symbol that is typed after selecting a common one', async () => {
    const services = await renderCurrencySheet();

    await pressElement(getRadio('Pound, £'));
    await typeText('Your own symbol', 'zł');
    await pressButton('Save');

    expect(await readStoredSettings(services)).toMatchObject({ currencySymbol: 'zł' });
  });

  test('refuses a symbol that contains a digit', async () => {
    const { storage } = await renderCurrencySheet();
    storage.setMany.mockClear();

    await typeText('Your own symbol', '$1');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Use letters or a currency sign/);
    expect(storage.setMany).not.toHaveBeenCalled();
  });

  test('changes nothing on Cancel', async () => {
    const services = await renderCurrencySheet();

    await pressElement(getRadio('Euro, €'));
    await pressButton('Cancel');

    expect(await readStoredSettings(services)).toMatchObject({ currencySymbol: '$' });
  });

  test('keeps the typed symbol after a failed write', async () => {
    const { storage } = await renderCurrencySheet();
    failWrites(storage);

    await typeText('Your own symbol', 'zł');
    await pressButton('Save');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(getField('Your own symbol')).toHaveDisplayValue('zł');
  });
});

describe('usage statistics switch', () => {
  test('is off by default', async () => {
    await renderSettings();

    expect(getSwitch()).not.toBeChecked();
  });

  test('stores that it is on', async () => {
    const services = await renderSettings();

    await pressElement(getSwitch());

    expect(getSwitch()).toBeChecked();
    expect(await readStoredSettings(services)).toMatchObject({ analyticsEnabled: true });
  });

  test('empties the queue when it is turned off', async () => {
    const { analytics } = await renderSettings({ settings: { analyticsEnabled: true } });

    await pressElement(getSwitch());

    expect(analytics.clearQueue).toHaveBeenCalledTimes(1);
  });

  test('stays off after a failed write', async () => {
    const { storage } = await renderSettings();
    failWrites(storage);

    await pressElement(getSwitch());

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(getSwitch()).not.toBeChecked();
  });
});
