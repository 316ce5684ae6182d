import { buildCards } from '../../test/builders';
import { addEntries } from '../../test/bulkAddActions';
import { renderApp } from '../../test/renderApp';
import { pressButton, pressTab, typeText } from '../../test/userActions';
import ScreenHeader from '../components/ScreenHeader';

// Every screen renders a ScreenHeader, so its calls show which screens rendered.
jest.mock('../components/ScreenHeader', () =>
  jest.fn(jest.requireActual('../components/ScreenHeader').default),
);

const getRenderedTitles = () => [...new Set(ScreenHeader.mock.calls.map(([props]) => props.title))];

beforeEach(async () => {
  await renderApp({
    cards: buildCards(3),
    settings: { lastBulkSport: 'Hockey', lastBulkCondition: 'Graded' },
  });
  await pressTab('Cards');
  await pressTab('Settings');
  await pressTab('Add');
});

test('typing in a form renders no other screen', async () => {
  ScreenHeader.mockClear();

  await typeText('Player', 'Riv');

  expect(getRenderedTitles()).toEqual(['Add Card']);
});

test('a save in Bulk Add renders none of the tabs behind it', async () => {
  await pressButton('Bulk Add');
  ScreenHeader.mockClear();

  await addEntries(['5']);

  expect(getRenderedTitles()).toEqual(['Bulk Add']);
});
