import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import RowSummary from '../../../components/RowSummary';
import Touchable from '../../../components/Touchable';
import { colors, getProfitColor, spacing, surfaces } from '../../../theme/theme';
import { joinLabelParts } from '../../../utils/formatText';
import { formatAmount, formatProfit } from '../../../utils/money';
import CardThumbnail from '../../photos/components/CardThumbnail';
import { formatCardSet, getSportName } from '../cardText';
import StatusBadge from './StatusBadge';

function getRowFigure({ sale, purchasePrice }, currencySymbol) {
  if (sale === null) {
    return { text: formatAmount(purchasePrice, currencySymbol), caption: 'cost' };
  }
  return {
    text: formatProfit(sale.profit, currencySymbol),
    caption: Number(sale.profit) < 0 ? 'loss' : 'profit',
    color: getProfitColor(sale.profit),
  };
}

/** A card's summary, above an optional `footnote`. With `onOpen` it is a button. */
const CardRow = ({ card, currencySymbol, footnote, onOpen }) => {
  const Container = onOpen ? Touchable : View;
  const figure = getRowFigure(card, currencySymbol);
  const subtitle = formatCardSet(card) || getSportName(card);
  const labelParts = [
    card.playerName,
    subtitle,
    card.gradeLabel,
    card.status,
    `${figure.caption} ${figure.text}`,
    footnote,
  ];

  return (
    <Container
      accessible
      aria-label={joinLabelParts(labelParts)}
      onPress={onOpen && (() => onOpen(card.id))}
      style={styles.row}
    >
      <CardThumbnail card={card} width={52} />
      <View style={styles.texts}>
        <RowSummary
          title={card.playerName}
          amount={figure.text}
          amountColor={figure.color}
          subtitle={subtitle}
          caption={figure.caption}
        />
        <View style={styles.badges}>
          <StatusBadge status={card.status} />
          {card.gradeLabel !== '' && <Badge label={card.gradeLabel} style={styles.gradeBadge} />}
        </View>
        {footnote && (
          <AppText variant="caption" color={colors.textSecondary} style={styles.footnote}>
            {footnote}
          </AppText>
        )}
      </View>
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    ...surfaces.panel,
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    marginBottom: spacing.stack,
    padding: spacing.stack,
    paddingRight: spacing.panel,
  },
  texts: { flex: 1 },
  badges: { flexDirection: 'row', gap: 6, marginTop: 6 },
  gradeBadge: { flexShrink: 1 },
  footnote: { marginTop: 6 },
});

export default memo(CardRow);
