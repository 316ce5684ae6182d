import fc from 'fast-check';
import noop from 'lodash/noop';
import times from 'lodash/times';
import { buildCard, buildCards, buildCardFields } from '../../test/builders';
import { delayCalls } from '../../test/clock';
import { failWrites } from '../../test/fakeStorage';
import { createSeededServices, readStoredCards } from '../../test/storedData';
import {
  applyListing,
  applyUnlisting,
  createEventMetadata,
} from '../features/cards/cardOperations';
import { selectCards } from '../features/cards/cardSelectors';
import { addCard, deleteCard, importCards, listCard } from '../features/cards/cardsSlice';
import { NewerFormatError } from './formatVersion';
import { openStore } from './openStore';

const seedCards = (cardCount) => createSeededServices({ cards: buildCards(cardCount) });

function buildRelistedCard(listingCount) {
  const card = buildCard();
  times(listingCount, () => {
    applyListing(card, { eventMetadata: createEventMetadata() });
    applyUnlisting(card, { eventMetadata: createEventMetadata() });
  });
  return card;
}

function editStoredValue({ storage }, key, editValue) {
  storage.values.set(key, editValue(storage.values.get(key)));
}

describe('loading', () => {
  test.each([
    ['a truncated root', 'persist:root', (json) => json.slice(0, 40)],
    ['a missing root', 'persist:root', () => null],
    ['a root without settings', 'persist:root', (json) => json.replace('"settings"', '"other"')],
    ['a newer format', 'persist:root', (json) => json.replace('"version":1', '"version":2')],
    ['a truncated page', 'cards:1', (json) => json.slice(0, 40)],
    ['a missing page', 'cards:1', () => null],
    ['an invalid record', 'cards:0', (json) => json.replace('"10.00"', 'null')],
  ])('rejects %s and writes nothing', async (description, key, editValue) => {
    const services = await seedCards(150);
    editStoredValue(services, key, editValue);

    await expect(openStore(services)).rejects.toThrow();
    await jest.runAllTimersAsync();

    expect(services.storage.setMany).not.toHaveBeenCalled();
  });

  test('rejects a failed read and writes nothing', async () => {
    const services = await seedCards(1);
    services.storage.getItem.mockRejectedValue(new Error('Injected read error'));

    await expect(openStore(services)).rejects.toThrow('Injected read error');
    await jest.runAllTimersAsync();

    expect(services.storage.setMany).not.toHaveBeenCalled();
  });

  test('recognizes a newer format whatever its layout', async () => {
    const services = await seedCards(1);
    editStoredValue(services, 'persist:root', () => '{"_persist":{"version":2}}');

    await expect(openStore(services)).rejects.toThrow(NewerFormatError);
  });

  test('waits for a read that takes 6 seconds', async () => {
    const services = await seedCards(100);
    delayCalls(services.storage.getItem, 6000);

    const storePromise = openStore(services);
    await jest.runAllTimersAsync();

    expect(selectCards((await storePromise).getState())).toHaveLength(100);
  });

  test('opens when the disk is full', async () => {
    const services = await seedCards(3);
    failWrites(services.storage);

    const store = await openStore(services);

    expect(selectCards(store.getState())).toHaveLength(3);
  });
});

describe('committing', () => {
  test('writes only the root and the changed page', async () => {
    const services = await seedCards(250);
    const store = await openStore(services);

    await store.dispatch(addCard(buildCardFields()));

    expect(Object.keys(services.storage.setMany.mock.lastCall[0])).toEqual([
      'persist:root',
      'cards:2',
    ]);
  });

  test('stores a page that is longer than one storage value may be', async () => {
    const services = await seedCards(0);
    const store = await openStore(services);
    const cards = times(100, () => buildRelistedCard(50));

    await store.dispatch(importCards(cards));

    expect(await readStoredCards(services)).toEqual(cards);
  });

  test('hides a change until it is written', async () => {
    const services = await seedCards(0);
    const store = await openStore(services);
    delayCalls(services.storage.setMany, 5000);

    store.dispatch(addCard(buildCardFields()));
    await jest.advanceTimersByTimeAsync(4000);

    expect(selectCards(store.getState())).toEqual([]);
  });

  test('leaves the state unchanged after a failed write', async () => {
    const services = await seedCards(0);
    const store = await openStore(services);
    failWrites(services.storage);

    await expect(store.dispatch(addCard(buildCardFields()))).rejects.toThrow(
      'Injected write error',
    );

    expect(selectCards(store.getState())).toEqual([]);
  });
});

describe('a scripted run with storage faults', () => {
  /** Rejects the storage calls at `faultIndexes`, after applying them if `isApplied`. */
  function injectFaults(storage, faultIndexes, isApplied) {
    let callIndex = 0;
    const wrapMethod = (method) => async (argument) => {
      if (!faultIndexes.includes(callIndex++)) {
        return method(argument);
      }
      if (isApplied) {
        await method(argument);
      }
      throw new Error('Injected storage fault');
    };
    return { getItem: wrapMethod(storage.getItem), setMany: wrapMethod(storage.setMany) };
  }

  /** Makes 10 storage calls when none fails: 3 reads, the write at load and 6 commits. */
  async function runScript(faultIndexes, isApplied) {
    const services = await seedCards(199);
    const storage = injectFaults(services.storage, faultIndexes, isApplied);
    let store;
    while (!store) {
      store = await openStore({ storage }).catch(noop);
    }
    const [firstCard, secondCard] = selectCards(store.getState());
    const additions = times(4, () => addCard(buildCardFields()));
    const actions = [
      additions[0],
      additions[1],
      deleteCard(firstCard.id),
      additions[2],
      listCard(secondCard.id),
      additions[3],
    ];
    await Promise.allSettled(actions.map((action) => store.dispatch(action)));
    return {
      acknowledgedCards: selectCards(store.getState()),
      storedCards: await readStoredCards(services),
    };
  }

  test.each(
    times(10).flatMap((index) => [
      [index, false],
      [index, true],
    ]),
  )(
    'stores exactly the acknowledged cards when call %i rejects (applied: %s)',
    async (faultIndex, isApplied) => {
      const { acknowledgedCards, storedCards } = await runScript([faultIndex], isApplied);

      expect(storedCards).toEqual(acknowledgedCards);
    },
  );

  test('stores exactly the acknowledged cards when any set of calls rejects', async () => {
    await fc.assert(
      fc.asyncProperty(fc.subarray(times(20)), async (faultIndexes) => {
        const { acknowledgedCards, storedCards } = await runScript(faultIndexes, false);

        expect(storedCards).toEqual(acknowledgedCards);
      }),
      { seed: 1, numRuns: 40 },
    );
  });
});
