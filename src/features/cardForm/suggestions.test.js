import { buildCard } from '../../../test/builders';
import { createDatabase } from '../../store/databaseReducer';
import { selectSuggestions } from './suggestions';

function createState(playerNames) {
  return {
    committed: createDatabase({
      cards: playerNames.map((playerName) => buildCard({ playerName })),
    }),
  };
}

test('suggests at most three values, most used first', () => {
  const state = createState(['Ra', 'Rb', 'Rb', 'Rb', 'Rc', 'Rc', 'Rd']);

  expect(selectSuggestions(state, 'playerName', 'r')).toEqual(['Rb', 'Rc', 'Rd']);
});

test('matches the start of any word, ignoring accents', () => {
  const state = createState(['A. Kovač', 'P. Novakovac']);

  expect(selectSuggestions(state, 'playerName', 'kovac')).toEqual(['A. Kovač']);
});

test('merges spellings that differ in case into the newest one', () => {
  const state = createState(['j. rivera', 'J. Rivera']);

  expect(selectSuggestions(state, 'playerName', 'riv')).toEqual(['J. Rivera']);
});

test('does not suggest what is already typed', () => {
  expect(selectSuggestions(createState(['J. Rivera']), 'playerName', 'J. Rivera')).toEqual([]);
});

test('suggests common brands when there are no cards', () => {
  expect(selectSuggestions(createState([]), 'brand', 'To')).toEqual([
    'Topps',
    'Topps Chrome',
    'Topps Heritage',
  ]);
});
