// An independent implementation of the Dashboard formulas, in BigInt cents. It imports no app code.
// A card is `{ costCents, isListed, sale }`, and a sale is null or
// `{ priceCents, shippingCents, basisPoints, fixedCents, typedFeeCents, month }`.

const getMagnitude = (value) => (value < 0n ? -value : value);
const sumCents = (cards, getCents) => cards.reduce((sum, card) => sum + getCents(card), 0n);
const getCostCents = (card) => card.costCents;

/** Divides by the positive `divisor` and rounds half away from zero. */
function divideRounded(dividend, divisor) {
  const quotient = (2n * getMagnitude(dividend) + divisor) / (2n * divisor);
  return dividend < 0n ? -quotient : quotient;
}

/** Formats -5n as "-0.05". */
export function formatHundredths(value) {
  const digits = String(getMagnitude(value)).padStart(3, '0');
  return `${value < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

function calculateProfitCents({ costCents, sale }) {
  const uncappedFeeCents =
    sale.typedFeeCents ??
    divideRounded(sale.priceCents * sale.basisPoints, 10000n) + sale.fixedCents;
  const feeCents = uncappedFeeCents > sale.priceCents ? sale.priceCents : uncappedFeeCents;
  return sale.priceCents - feeCents - sale.shippingCents - costCents;
}

/** Formats the percentage with one decimal, or with none when that decimal is 0. */
function formatRoi(profitCents, costCents) {
  const tenths = divideRounded(profitCents * 1000n, costCents);
  return formatHundredths(tenths * 10n).replace(/(\.0)?0$/, '');
}

export function calculateReferenceTotals(cards) {
  const soldCards = cards.filter((card) => card.sale !== null);
  const unsoldCards = cards.filter((card) => card.sale === null);
  const listedCards = unsoldCards.filter((card) => card.isListed);
  const profitCents = sumCents(soldCards, calculateProfitCents);
  const soldCostCents = sumCents(soldCards, getCostCents);
  const soldCount = soldCards.length;

  return {
    cardCount: cards.length,
    totalInvestment: formatHundredths(sumCents(cards, getCostCents)),
    inventoryCount: unsoldCards.length,
    inventoryValue: formatHundredths(sumCents(unsoldCards, getCostCents)),
    listedCount: listedCards.length,
    listedValue: formatHundredths(sumCents(listedCards, getCostCents)),
    soldCount,
    revenue: formatHundredths(sumCents(soldCards, (card) => card.sale.priceCents)),
    profit: formatHundredths(profitCents),
    roi: soldCostCents === 0n ? null : formatRoi(profitCents, soldCostCents),
    averageProfit:
      soldCount === 0 ? null : formatHundredths(divideRounded(profitCents, BigInt(soldCount))),
  };
}

export function calculateReferenceMonthlyProfit(cards, month) {
  const soldCards = cards.filter((card) => card.sale?.month === month);
  return {
    month,
    profit: formatHundredths(sumCents(soldCards, calculateProfitCents)),
    saleCount: soldCards.length,
  };
}
