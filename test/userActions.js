import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { parseDate } from '../src/utils/dates';
import { backListeners } from './backListeners';
import { settleApp } from './clock';

async function pressRole(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export const pressButton = (name) => pressRole('button', name);
export const pressTab = (name) => pressRole('tab', name);

export const getField = (label) => screen.getByLabelText(label);

/** Focuses the field and replaces its text, leaving it focused. */
export async function typeText(label, text) {
  fireEvent(getField(label), 'focus');
  fireEvent.changeText(getField(label), text);
  await settleApp();
}

/** Types into each field and leaves it. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await typeText(label, text);
    fireEvent(getField(label), 'blur');
    await settleApp();
  }
}

export async function selectOption(label, optionName) {
  await pressRole('combobox', label);
  await pressRole('menuitem', optionName);
}

export async function selectDate(label, date) {
  await pressButton(label);
  fireEvent(screen.getByTestId('date-picker'), 'select', parseDate(date));
  await settleApp();
}

/** Fills the required fields of the card form, then `textsByLabel`. */
export async function fillCardForm(textsByLabel) {
  await selectOption('Sport', 'Baseball');
  await selectOption('Condition', 'Raw · Near Mint');
  await fillFields({ Player: 'J. Rivera', 'Purchase price': '12.50', ...textsByLabel });
}

export async function openCard(playerName = 'J. Rivera') {
  await pressTab('Cards');
  await pressButton(new RegExp(`^${playerName},`));
}

export async function openBulkAdd() {
  await pressTab('Add');
  await pressButton('Bulk Add');
}

/** Calls the Android back listeners, newest first, until one handles the event. */
export async function pressSystemBack() {
  act(() => {
    [...backListeners].reverse().some((listener) => listener());
  });
  await settleApp();
}

export async function changeAppState(appState) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
  await settleApp();
}
