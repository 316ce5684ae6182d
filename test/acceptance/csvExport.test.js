import { buildCard, buildListedCard, buildSoldCard } from '../builders';
import { exportCsvFile } from '../csvExportActions';
import { renderApp } from '../renderApp';

test('9. CSV export', async () => {
  const services = await renderApp({
    cards: [
      buildCard({ playerName: 'J. Rivera, Jr.' }),
      buildListedCard({ playerName: 'K. Tanaka' }),
      buildSoldCard({ playerName: 'A. Kovač' }),
    ],
  });

  const { text } = await exportCsvFile(services);

  expect(text.trimEnd().split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFid,player,year,/),
    expect.stringContaining(',"J. Rivera, Jr.",2019,'),
    expect.stringContaining(',K. Tanaka,2019,'),
    expect.stringContaining(',A. Kovač,2019,'),
  ]);
});
