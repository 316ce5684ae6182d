import { Status } from '../../cards/cardModel';
import { createKeywordMap, getKeyword } from './keywords';

const STATUSES_BY_KEYWORD = createKeywordMap({
  [Status.Inventory]: [
    'In Inventory',
    'In Stock',
    'In Hand',
    'Available',
    'Owned',
    'Unsold',
    'Not Sold',
    'Unlisted',
    'Not Listed',
    'Hold',
    'Holding',
    'Grading',
    'Collection',
    'PC',
  ],
  [Status.Listed]: ['For Sale', 'Selling'],
  [Status.Sold]: [],
});

/** @returns {{ value: string } | { error: string }} */
export function parseStatusCell(text) {
  const status = STATUSES_BY_KEYWORD.get(getKeyword(text));
  return status ? { value: status } : { error: 'is not Inventory, Listed or Sold' };
}
