import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

/** Returns the player name of each row of the Cards list, top first. */
export function getCardRowNames() {
  const rows = screen.queryAllByLabelText(/, (cost|profit|loss) /);
  return rows.map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

/** Returns the label of the text input that the app focused last. */
export function getFocusedFieldLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
}

export const getPicker = (label) => screen.getByRole('combobox', { name: label });
