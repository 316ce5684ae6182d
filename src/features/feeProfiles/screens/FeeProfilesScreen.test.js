import { screen } from '@testing-library/react-native';
import { buildSoldCard, CUSTOM_PROFILE } from '../../../../test/builders';
import { renderApp } from '../../../../test/renderApp';
import { openFeeProfiles, saveFeeProfile } from '../../../../test/saleActions';
import { readStoredState } from '../../../../test/storedData';
import {
  fillFields,
  getField,
  openCard,
  pressButton,
  pressSystemBack,
} from '../../../../test/userActions';
import { getPlatformTerms } from '../../sales/saleTerms';
import { BUILT_IN_PROFILES } from '../builtInProfiles';
import { selectFeeProfiles } from '../feeProfilesSlice';

const [EBAY_PROFILE] = BUILT_IN_PROFILES;
const ARCHIVED_PROFILE = { ...EBAY_PROFILE, archived: true };

async function renderFeeProfiles(feeProfiles = BUILT_IN_PROFILES, cards = []) {
  const services = await renderApp({ feeProfiles, cards });
  await openFeeProfiles();
  return services;
}

const readStoredProfiles = async (services) => selectFeeProfiles(await readStoredState(services));

async function deleteCustomProfile() {
  await pressButton(/^Whatnot,/);
  await pressButton('Delete');
  await pressButton('Delete Platform');
}

test.each([
  "Check the platform's current fees.",
  '13.25% + $0.40',
  '$86.35',
  'Trading cards, without a Store',
])('shows "%s"', async (text) => {
  await renderFeeProfiles();

  expect(screen.getByText(text)).toBeVisible();
});

test('adds a custom platform', async () => {
  const services = await renderFeeProfiles([EBAY_PROFILE]);

  await saveFeeProfile('Add custom platform', { Name: ' Whatnot ', Percent: '13,25' });

  expect(await readStoredProfiles(services)).toMatchObject([
    EBAY_PROFILE,
    { name: 'Whatnot', percent: '13.25', fixed: '0.00', builtIn: false, archived: false },
  ]);
});

test('edits the name and rate of a built-in profile', async () => {
  const services = await renderFeeProfiles([EBAY_PROFILE]);

  await saveFeeProfile(/^eBay,/, { Name: 'eBay Store', Percent: '12.35', 'Fixed amount': '.3' });

  expect(await readStoredProfiles(services)).toEqual([
    { ...EBAY_PROFILE, name: 'eBay Store', percent: '12.35', fixed: '0.30' },
  ]);
});

test('normalizes the percent on blur', async () => {
  await renderFeeProfiles();
  await pressButton('Add custom platform');

  await fillFields({ Percent: '13.25%' });

  expect(getField('Percent')).toHaveDisplayValue('13.25');
});

test.each([
  ['Name', '  ', "Enter the platform's name."],
  ['Name', 'x'.repeat(41), 'Use 40 characters or fewer.'],
  ['Name', ' WHATNOT', 'Another platform has this name.'],
  ['Name', 'ebay', 'An archived platform has this name. Restore it or use another name.'],
  ['Percent', '', 'Enter the percent. 0 is OK.'],
  ['Percent', '50.01', 'Enter 50 or less.'],
  ['Fixed amount', '100.01', 'Enter 100 or less.'],
])('rejects the %s "%s"', async (label, text, expectedMessage) => {
  const services = await renderFeeProfiles([ARCHIVED_PROFILE, CUSTOM_PROFILE]);

  await saveFeeProfile('Add custom platform', { Name: 'Goldin', Percent: '8', [label]: text });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readStoredProfiles(services)).toHaveLength(2);
});

test('archives a profile together with its edited fields', async () => {
  const services = await renderFeeProfiles([EBAY_PROFILE, CUSTOM_PROFILE]);
  await pressButton(/^eBay,/);
  await fillFields({ Percent: '14' });

  await pressButton('Archive');

  expect(await readStoredProfiles(services)).toContainEqual({ ...ARCHIVED_PROFILE, percent: '14' });
});

test('restores an archived profile', async () => {
  const services = await renderFeeProfiles([ARCHIVED_PROFILE, CUSTOM_PROFILE]);

  await pressButton(/^eBay,/);
  await pressButton('Restore');

  expect(await readStoredProfiles(services)).toContainEqual(EBAY_PROFILE);
});

test('deletes a custom profile', async () => {
  const services = await renderFeeProfiles([EBAY_PROFILE, CUSTOM_PROFILE]);

  await deleteCustomProfile();

  expect(await readStoredProfiles(services)).toEqual([EBAY_PROFILE]);
});

test('a past sale shows the name of its deleted profile', async () => {
  const card = buildSoldCard({}, getPlatformTerms(CUSTOM_PROFILE));
  await renderFeeProfiles([EBAY_PROFILE, CUSTOM_PROFILE], [card]);
  await deleteCustomProfile();

  await pressButton('Back');
  await openCard();

  expect(screen.getByText('Sold on Whatnot · Jan 5, 2027')).toBeVisible();
});

test('offers no Delete for a built-in profile', async () => {
  await renderFeeProfiles();

  await pressButton(/^eBay,/);

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test.each(['Archive', 'Delete'])('disables %s for the last active profile', async (name) => {
  await renderFeeProfiles([ARCHIVED_PROFILE, CUSTOM_PROFILE]);

  await pressButton(/^Whatnot,/);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('system back asks before discarding an edited rate', async () => {
  await renderFeeProfiles();
  await pressButton(/^eBay,/);
  await fillFields({ Percent: '14' });

  await pressSystemBack();

  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});
