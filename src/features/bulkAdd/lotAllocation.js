import sumBy from 'lodash/sumBy';
import { convertToAmount, convertToCents, ZERO_AMOUNT } from '../../utils/money';

/**
 * @typedef {object} Lot Cards bought for one price.
 * @property {string} price
 * @property {{ cardId: string, typedPrice: string | null }[]} members Oldest first. Members with
 *   a null `typedPrice` share what the typed prices leave.
 */

/**
 * Returns the sum of the typed prices, the `remainder` that they leave, the number of members
 * that share it, and the `unassignedAmount`, which is the remainder when no member shares it.
 */
export function summarizeLot({ price, members }) {
  const typedCents = sumBy(members, ({ typedPrice }) => convertToCents(typedPrice ?? ZERO_AMOUNT));
  const shareCount = members.filter(({ typedPrice }) => typedPrice === null).length;
  const remainder = convertToAmount(convertToCents(price) - typedCents);
  return {
    typedTotal: convertToAmount(typedCents),
    remainder,
    shareCount,
    unassignedAmount: shareCount === 0 ? remainder : ZERO_AMOUNT,
  };
}

/** Returns each member's purchase price. The earliest shares take the leftover cents. */
export function allocateLot(lot) {
  const { typedTotal, remainder, shareCount } = summarizeLot(lot);
  const remainderCents = convertToCents(remainder);
  if (remainderCents < 0) {
    throw new Error(`Typed prices total ${typedTotal}, which exceeds lot.price ${lot.price}`);
  }

  let shareIndex = 0;
  return lot.members.map(({ cardId, typedPrice }) => {
    if (typedPrice !== null) {
      return { cardId, purchasePrice: typedPrice };
    }
    const extraCents = shareIndex < remainderCents % shareCount ? 1 : 0;
    shareIndex += 1;
    return {
      cardId,
      purchasePrice: convertToAmount(Math.floor(remainderCents / shareCount) + extraCents),
    };
  });
}
