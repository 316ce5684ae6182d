import { currencySchema } from './currencySymbols';

const parseSymbol = (customSymbol) => currencySchema.validateSync({ customSymbol }).customSymbol;

test.each(['₹', 'zł', 'Kč', 'R$', 'MXN$', 'US $', 'Rs.', 'S/', '円', 'रु'])(
  'accepts %j',
  (symbol) => {
    expect(parseSymbol(symbol)).toBe(symbol);
  },
);

test('trims the symbol before counting its characters', () => {
  expect(parseSymbol('  MXN$ ')).toBe('MXN$');
});

test('rejects five characters', () => {
  expect(() => parseSymbol('Pesos')).toThrow('Use 4 characters or fewer.');
});

test.each(['1', '$1', '１', '²', '-', '−$', '–', '+', '.', '$.', ',', '%', '($)', '\u202E$'])(
  'rejects %j, which would change how an amount reads',
  (symbol) => {
    expect(() => parseSymbol(symbol)).toThrow('Use letters or a currency sign.');
  },
);
