/**
 * The fields that a column can fill, in screen order. `headers` are in order of preference, and a
 * column goes to the first field that lists it.
 *
 * Headers such as Price, Market Value, Sold Proceeds, Count and Source are absent on purpose: other
 * trackers use them for values that are not the cost, sale price, quantity or platform.
 */
export const IMPORT_FIELDS = {
  playerName: {
    label: 'Player',
    headers: ['Player', 'Player Name', 'Player/Athlete', 'Athlete', 'Subject', 'Name'],
  },
  purchasePrice: {
    label: 'Purchase price',
    headers: [
      'Purchase Price',
      'Cost',
      'My Cost',
      'Your Cost',
      'Investment',
      'Cost Basis',
      'Price Paid',
      'Bought For',
    ],
  },
  purchaseDate: {
    label: 'Purchase date',
    headers: [
      'Purchase Date',
      'Date Purchased',
      'Date Bought',
      'Date Acquired',
      'Acquisition Date',
      'Purchased At',
    ],
  },
  sport: { label: 'Sport', headers: ['Sport', 'Category', 'Classification'] },
  year: { label: 'Year', headers: ['Year', 'Season'] },
  brand: { label: 'Brand', headers: ['Brand', 'Manufacturer'] },
  cardType: { label: 'Card type or set', headers: ['Card Type', 'Set', 'Set Name', 'Series'] },
  variation: { label: 'Variation', headers: ['Variation', 'Variety'] },
  parallel: { label: 'Parallel', headers: ['Parallel'] },
  cardNumber: { label: 'Card number', headers: ['Card Number', 'Card No', 'Number'] },
  description: {
    label: 'Description',
    headers: ['Card', 'Item', 'Title', 'Card Name', 'Product Name', 'Description'],
  },
  condition: { label: 'Condition', headers: ['Condition', 'Include String'] },
  grade: { label: 'Grade', headers: ['Issuer Grade', 'Grade'] },
  // Beside Issuer Grade, a Grade column holds the grading company.
  grader: { label: 'Grader', headers: ['Grader', 'Grading Company', 'Grade Issuer', 'Grade'] },
  quantity: { label: 'Quantity', headers: ['Quantity', 'Qty'] },
  status: { label: 'Status', headers: ['Status'] },
  salePrice: { label: 'Sale price', headers: ['Sale Price', 'Sold Price', 'Sold For'] },
  saleDate: { label: 'Sale date', headers: ['Sale Date', 'Date Sold', 'Sold Date'] },
  platform: { label: 'Platform', headers: ['Sold On', 'Platform'] },
  fee: { label: 'Fee', headers: ['Sold Fees', 'Sale Fees', 'Fee', 'Fees'] },
  shipping: { label: 'Shipping', headers: ['Shipping Cost', 'Shipping'] },
  id: { label: 'Card ID', headers: ['id'] },
};

export const FIELD_NAMES = Object.keys(IMPORT_FIELDS);
export const AMOUNT_FIELDS = ['purchasePrice', 'salePrice', 'fee', 'shipping'];
export const DATE_FIELDS = ['purchaseDate', 'saleDate'];
