import { GRADED_CONDITION } from '../../cards/cardModel';
import { CellError } from './CellError';
import { createKeywordMap, getKeyword } from './keywords';

const CONDITIONS_BY_KEYWORD = createKeywordMap({
  'Raw-Mint': ['Mint', 'M', 'MT', 'Gem Mint', 'Gem MT'],
  'Raw-NearMint': [
    'Near Mint',
    'NM',
    'NrMt',
    'NM-M',
    'NM-MT',
    'Near Mint-Mint',
    'Near Mint or Better',
  ],
  'Raw-Excellent': ['Excellent', 'EX', 'EX-MT', 'EX-NM'],
  'Raw-Played': [
    'Played',
    'Lightly Played',
    'Moderately Played',
    'Heavily Played',
    'LP',
    'MP',
    'HP',
    'Very Good',
    'VG',
    'VG-EX',
    'Good',
    'Fair',
    'Poor',
    'Damaged',
  ],
  [GRADED_CONDITION]: ['Slab', 'Slabbed'],
});

const UNGRADED_PREFIX = /^(raw|ungraded|notgraded|none$|no$)+/;
const GRADER_NAME = /^(psa|bgs|bvg|sgc|cgc|csg|hga|tag|gma|isa)(?:[ .-]+|(?=\d)|$)/i;
// "9.5", or a number after one word ("KSA 9") or after a condition ("Gem Mint 10").
const GRADE_VALUE = /^((gem |near )?[a-z+-]+ )?(10|[1-9](\.5)?)$|^(auth|pristine)/i;

/** Returns the keyword of `text` without a leading "Raw" or the abbreviation in "Near Mint (NM)". */
const getConditionKeyword = (text) =>
  getKeyword(text.replace(/^(?!raw)(.+) \([A-Z-]+\)$/i, '$1')).replace(UNGRADED_PREFIX, '');

/** Turns "psa10" into "PSA 10", "8,5" into "8.5" and "9.0" into "9". */
function formatGrade(text) {
  return text
    .normalize('NFKC')
    .replace(GRADER_NAME, (match, name) => `${name.toUpperCase()} `)
    .replace(/(\d),(\d)/, '$1.$2')
    .replace(/(\d)\.0+$|(\.5)0+$/, '$1$2')
    .trim();
}

function createGradedFields(graderText, gradeText) {
  const [grader, grade] = [graderText, gradeText].map(formatGrade);
  const gradeLabel = grade.startsWith(grader) ? grade : `${grader} ${grade}`.trim();
  return { condition: GRADED_CONDITION, gradeLabel };
}

/**
 * Returns `{ condition, gradeLabel }` for the condition, grade and grader of `cells`. `condition`
 * is null when they are blank or say only "Raw". Throws a CellError for any other unknown text.
 */
export function parseConditionCells(cells) {
  const grader = getConditionKeyword(cells.grader) === '' ? '' : cells.grader;
  if (CONDITIONS_BY_KEYWORD.get(getKeyword(cells.condition)) === GRADED_CONDITION) {
    return grader
      ? createGradedFields(grader, cells.grade)
      : { condition: GRADED_CONDITION, gradeLabel: cells.grade };
  }

  const field = getConditionKeyword(cells.grade) === '' ? 'condition' : 'grade';
  const keyword = getConditionKeyword(cells[field]);
  if (keyword === '') {
    return grader ? createGradedFields(grader, '') : { condition: null, gradeLabel: '' };
  }
  const condition = CONDITIONS_BY_KEYWORD.get(keyword);
  if (condition && !grader) {
    return { condition, gradeLabel: '' };
  }
  const grade = formatGrade(cells[field]);
  const isGrade = grader || GRADER_NAME.test(grade) || GRADE_VALUE.test(grade);
  if (!isGrade || UNGRADED_PREFIX.test(getKeyword(grade))) {
    throw new CellError(field, 'is not a condition or a grade');
  }
  return createGradedFields(grader, grade);
}
