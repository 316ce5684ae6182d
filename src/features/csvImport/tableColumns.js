import countBy from 'lodash/countBy';

const SAMPLED_ROW_COUNT = 100;

/**
 * Lists `{ columnIndex, name }` for each column that has a header or data in the first rows. A name
 * includes the column's number where the header is blank or repeated.
 */
export function listTableColumns({ headers, rows }) {
  const sampledRows = rows.slice(0, SAMPLED_ROW_COUNT);
  const countsByHeader = countBy(headers);

  return headers.flatMap((header, columnIndex) => {
    const columnNumber = columnIndex + 1;
    if (header === '') {
      const hasData = sampledRows.some(({ cells }) => cells[columnIndex]?.trim());
      return hasData ? { columnIndex, name: `Column ${columnNumber}` } : [];
    }
    const name = countsByHeader[header] > 1 ? `${header} (column ${columnNumber})` : header;
    return { columnIndex, name };
  });
}
