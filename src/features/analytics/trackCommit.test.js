import { buildCardFields, buildSaleTerms } from '../../../test/builders';
import { failWrites } from '../../../test/fakeStorage';
import { createSeededServices } from '../../../test/storedData';
import { createDatabase, setDatabase } from '../../store/databaseReducer';
import { setLotPrice } from '../bulkAdd/bulkBatchSlice';
import {
  addCard,
  deleteCard,
  listCard,
  revertSale,
  sellCard,
  unlistCard,
  updateCard,
  updateSale,
} from '../cards/cardsSlice';
import { updateSettings } from '../settings/settingsSlice';
import { openCollection } from '../startup/openCollection';

async function openWithSettings(settings) {
  const services = await createSeededServices({ settings });
  return { ...services, store: await openCollection(services) };
}

async function dispatchTrackedActions({ dispatch }) {
  await dispatch(addCard(buildCardFields({ id: 'card-1', photoPath: 'photos/a.jpg' })));
  await dispatch(updateCard('card-1', { playerName: 'K. Tanaka' }));
  await dispatch(listCard('card-1'));
  await dispatch(unlistCard('card-1'));
  await dispatch(sellCard('card-1', buildSaleTerms()));
  await dispatch(updateSale('card-1', buildSaleTerms({ salePrice: '60.00' })));
  await dispatch(revertSale('card-1'));
  await dispatch(deleteCard('card-1'));
  await dispatch(setLotPrice('100.00'));
}

test('passes only fixed event names, and no card content, to analytics', async () => {
  const { analytics, store } = await openWithSettings({ analyticsEnabled: true });

  await dispatchTrackedActions(store);

  expect(analytics.calls).toEqual([
    ['card_added'],
    ['card_edited'],
    ['card_listed'],
    ['card_unlisted'],
    ['sale_confirmed'],
    ['sale_edited'],
    ['sale_reverted'],
    ['card_deleted'],
    ['lot_priced'],
  ]);
});

test('tracks nothing with the default settings', async () => {
  const { analytics, store } = await openWithSettings({});

  await dispatchTrackedActions(store);

  expect(analytics.calls).toEqual([]);
});

test('tracks nothing after analytics is disabled', async () => {
  const { analytics, store } = await openWithSettings({ analyticsEnabled: true });

  await store.dispatch(updateSettings({ analyticsEnabled: false }));
  await dispatchTrackedActions(store);

  expect(analytics.calls).toEqual([]);
});

test('does not track an action that has no event name', async () => {
  const { analytics, store } = await openWithSettings({ analyticsEnabled: true });

  await store.dispatch(updateSettings({ currencySymbol: '€' }));

  expect(analytics.calls).toEqual([]);
});

test('does not track an action whose write fails', async () => {
  const { analytics, storage, store } = await openWithSettings({ analyticsEnabled: true });
  failWrites(storage);

  await expect(store.dispatch(addCard(buildCardFields()))).rejects.toThrow('Injected write error');

  expect(analytics.calls).toEqual([]);
});

test.each([
  ['updateSettings', updateSettings({ analyticsEnabled: false })],
  ['setDatabase', setDatabase(createDatabase())],
])('empties the queue when %s disables analytics', async (actionName, action) => {
  const { analytics, store } = await openWithSettings({ analyticsEnabled: true });

  await store.dispatch(action);

  expect(analytics.clearQueue).toHaveBeenCalledTimes(1);
});

test('keeps the queue while analytics stays enabled', async () => {
  const { analytics, store } = await openWithSettings({ analyticsEnabled: true });

  await dispatchTrackedActions(store);

  expect(analytics.clearQueue).not.toHaveBeenCalled();
});
