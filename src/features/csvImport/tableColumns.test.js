import { listTableColumns } from './tableColumns';

const getNames = (headers, cells) =>
  listTableColumns({ headers, rows: [{ cells }] }).map((column) => column.name);

test('numbers repeated headers', () => {
  expect(getNames(['Date', 'Date'], [])).toEqual(['Date (column 1)', 'Date (column 2)']);
});

test('lists a column without a header only if it has data', () => {
  expect(getNames(['Player', '', ''], ['A', '', '12.50'])).toEqual(['Player', 'Column 3']);
});
