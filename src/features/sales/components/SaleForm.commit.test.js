import { fireEvent, screen } from '@testing-library/react-native';
import { advanceClock, delayCalls, settleApp } from '../../../../test/clock';
import { failWrites } from '../../../../test/fakeStorage';
import { readStoredSale, renderFilledSheet, renderSellSheet } from '../../../../test/saleActions';
import { readStoredCards } from '../../../../test/storedData';
import { getField, pressButton, pressSystemBack } from '../../../../test/userActions';

const queryConfirmButton = () => screen.queryByRole('button', { name: 'Confirm Sale' });

describe('Confirm Sale', () => {
  test('three taps during a 5 s write store one sale and one event', async () => {
    const services = await renderFilledSheet('50');
    delayCalls(services.storage.setMany, 5000);

    fireEvent.press(queryConfirmButton());
    await advanceClock(100);
    fireEvent.press(queryConfirmButton());
    await advanceClock(1900);
    fireEvent.press(queryConfirmButton());
    await advanceClock(3000);
    await settleApp();

    expect(screen.getByText('Sale recorded')).toBeOnTheScreen();
    expect(await readStoredCards(services)).toMatchObject([
      { events: [{ type: 'Added' }, { type: 'Sold' }] },
    ]);
  });

  test('keeps the sheet content during the exit animation', async () => {
    const services = await renderFilledSheet('50');

    fireEvent.press(queryConfirmButton());
    await advanceClock(1);

    expect(await readStoredSale(services)).not.toBeNull();
    expect(screen.getByText('Sell J. Rivera')).toBeOnTheScreen();
  });

  test('ignores a tap during the exit animation', async () => {
    const services = await renderFilledSheet('50');
    delayCalls(services.storage.setMany, 400);
    fireEvent.press(queryConfirmButton());
    await advanceClock(401);

    await pressButton('Confirm Sale');

    expect(screen.getByText('Sale recorded')).toBeOnTheScreen();
  });

  test('keeps the typed price after a failed write', async () => {
    const services = await renderFilledSheet('50');
    failWrites(services.storage);

    await pressButton('Confirm Sale');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(getField('Sale price')).toHaveDisplayValue('50.00');
  });
});

describe('closing', () => {
  test('Cancel writes nothing', async () => {
    const services = await renderFilledSheet('50');
    services.storage.setMany.mockClear();

    await pressButton('Cancel');

    expect(queryConfirmButton()).toBeNull();
    expect(services.storage.setMany).not.toHaveBeenCalled();
  });

  test('system back closes an unchanged sheet', async () => {
    await renderSellSheet();

    await pressSystemBack();

    expect(queryConfirmButton()).toBeNull();
  });

  test('Keep Editing after system back keeps the typed price', async () => {
    await renderFilledSheet('50');

    await pressSystemBack();
    await pressButton('Keep Editing');

    expect(getField('Sale price')).toHaveDisplayValue('50.00');
  });

  test('Discard after system back closes the sheet', async () => {
    await renderFilledSheet('50');

    await pressSystemBack();
    await pressButton('Discard');

    expect(queryConfirmButton()).toBeNull();
  });

  test('system back is ignored during a write', async () => {
    const services = await renderFilledSheet('50');
    delayCalls(services.storage.setMany, 5000);
    await pressButton('Confirm Sale');

    await pressSystemBack();

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
    expect(queryConfirmButton()).toBeBusy();
  });
});
