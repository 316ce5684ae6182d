import { memo } from 'react';
import { View } from 'react-native';
import SectionHeader from '../../../components/SectionHeader';
import { formatDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/formatText';
import { CONDITION_LABELS } from '../../cards/cardModel';
import { getSportName } from '../../cards/cardText';
import CardRow from '../../cards/components/CardRow';
import { createEntryCard } from '../createImportedCards';

const SHOWN_ENTRY_COUNT = 3;

/** Returns the stored values that CardRow does not show. */
function formatFootnote(card) {
  const { condition, purchaseDate, sale } = card;
  const lines = [
    joinParts([getSportName(card), CONDITION_LABELS[condition]]),
    `Bought ${formatDate(purchaseDate)}`,
    sale && `Sold ${formatDate(sale.saleDate)} on ${sale.platformNameAtSale}`,
  ];
  return lines.filter(Boolean).join('\n');
}

const FirstCards = ({ entries, answers, currencySymbol }) => (
  <>
    <SectionHeader title="First cards" caption="As they will be saved" />
    <View>
      {entries.slice(0, SHOWN_ENTRY_COUNT).map((entry) => {
        const card = createEntryCard(entry, answers);
        return (
          <CardRow
            key={entry.rowNumber}
            card={card}
            currencySymbol={currencySymbol}
            footnote={formatFootnote(card)}
          />
        );
      })}
    </View>
  </>
);

export default memo(FirstCards);
