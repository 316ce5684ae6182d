// The layout of a backup file, described in docs/backup.md. A photo's path in the zip file equals
// the `photoPath` of its card.
export const MANIFEST_PATH = 'flipsleeve-backup.json';
export const PAGE_DIRECTORY = 'cards';

export const getPagePath = (pageIndex) => `${PAGE_DIRECTORY}/${pageIndex}.json`;
