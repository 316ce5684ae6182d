/**
 * @typedef {object} FeeProfile
 * @property {string} id
 * @property {string} name
 * @property {string} percent A decimal string from 0 to 50.
 * @property {string} fixed An amount from 0 to 100.
 * @property {boolean} builtIn
 * @property {boolean} archived
 */

// The ids are stored in sales and backups, so they never change.
const PROFILE_DEFAULTS = [
  {
    id: '3f0c6a52-8d1e-4b7a-9c35-0a6e2d41f701',
    name: 'eBay',
    percent: '13.25',
    fixed: '0.40',
    note: 'Trading cards, without a Store',
  },
  {
    id: '7b94e1d8-25c3-4f60-8a1b-5d3c9e07a202',
    name: 'StockX',
    percent: '12',
    fixed: '0.00',
    note: 'Level 1 seller fee plus processing',
  },
  {
    id: 'c2d85f17-6a40-4e9b-b7d2-81f4a3c65e03',
    name: 'COMC',
    percent: '14.5',
    fixed: '0.00',
    note: 'Sale fee plus the fee to cash out',
  },
  {
    id: '19e7b3a6-f452-4c8d-a063-2b9d7e15c804',
    name: 'MySlabs',
    percent: '5.49',
    fixed: '0.49',
    note: 'Slab fee plus a PayPal estimate',
  },
  {
    id: 'e6a14c90-3b78-45d2-9f4e-c70852b1d305',
    name: 'Mercari',
    percent: '10',
    fixed: '0.00',
    note: 'On price and buyer-paid shipping',
  },
  {
    id: '845d2fb3-91e6-4a07-8c59-f3a0164e7b06',
    name: 'Other (no fee)',
    percent: '0',
    fixed: '0.00',
    note: 'Cash and card shows',
  },
];

// `note` is not stored, so a release can reword it without a migration.
export const BUILT_IN_PROFILES = PROFILE_DEFAULTS.map(({ note, ...profile }) => ({
  ...profile,
  builtIn: true,
  archived: false,
}));

/** Returns the shipped name, rate and `note` of a built-in profile, or undefined for a custom one. */
export function findProfileDefaults(profileId) {
  return PROFILE_DEFAULTS.find(({ id }) => id === profileId);
}
