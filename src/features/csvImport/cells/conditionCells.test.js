import { parseConditionCells } from './conditionCells';

const parseCells = (cells) =>
  parseConditionCells({ condition: '', grade: '', grader: '', ...cells });

test.each([
  [{ grade: 'psa10' }, 'PSA 10'],
  [{ condition: 'BGS 9,5' }, 'BGS 9.5'],
  [{ grader: 'SGC', grade: '9.0' }, 'SGC 9'],
  [{ grader: 'PSA', grade: 'PSA 8' }, 'PSA 8'],
  [{ grader: 'PSA', grade: 'Authentic' }, 'PSA Authentic'],
  [{ condition: 'Near Mint', grade: 'PSA 7' }, 'PSA 7'],
  [{ condition: 'Graded', grade: 'Black label' }, 'Black label'],
  [{ condition: 'Graded' }, ''],
  [{ grade: 'Gem Mint 10' }, 'Gem Mint 10'],
])('reads %j as Graded "%s"', (cells, gradeLabel) => {
  expect(parseCells(cells)).toEqual({ condition: 'Graded', gradeLabel });
});

test.each([
  [{ condition: 'Raw-NearMint' }, 'Raw-NearMint'],
  [{ grade: 'NM' }, 'Raw-NearMint'],
  [{ grade: 'Raw', condition: 'excellent' }, 'Raw-Excellent'],
  [{ grader: 'None', condition: 'Mint' }, 'Raw-Mint'],
  [{ condition: 'Near Mint (NM)' }, 'Raw-NearMint'],
  [{ condition: 'Raw (NM)' }, 'Raw-NearMint'],
  [{ condition: 'Lightly Played' }, 'Raw-Played'],
  [{ condition: 'VG' }, 'Raw-Played'],
  [{ grade: 'Raw' }, null],
  [{ condition: 'Ungraded' }, null],
  [{}, null],
])('reads %j as %s', (cells, condition) => {
  expect(parseCells(cells)).toEqual({ condition, gradeLabel: '' });
});

test.each(['Creased', 'Raw 9', 'Not mint', '11', 'NaN', '2 soft corners', '8/10'])(
  'rejects "%s"',
  (condition) => {
    expect(() => parseCells({ condition })).toThrow('is not a condition or a grade');
  },
);
