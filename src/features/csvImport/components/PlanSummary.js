import Notice from '../../../components/Notice';
import StatTile from '../../../components/StatTile';
import TileRow from '../../../components/TileRow';
import { colors } from '../../../theme/theme';
import { formatInteger } from '../../../utils/formatText';
import { formatAmount, NO_VALUE } from '../../../utils/money';
import { REFUSALS } from '../refusals';

function getNoticeProps(plan, columns) {
  if (columns.playerName === null && columns.description === null) {
    return {
      message: 'No column is matched to Player. Choose one under Columns.',
    };
  }
  if (plan.hasTooManyCards) {
    return {
      message: `${REFUSALS.tooManyCards.title}. Check its quantities, or split it into smaller files.`,
    };
  }
  if (plan.cardCount === 0 && plan.existingCount > 0) {
    return { message: 'Nothing new to import from this file.', icon: 'check', color: colors.gain };
  }
  return null;
}

const PlanSummary = ({ plan, columns, currencySymbol }) => {
  const { cardCount, existingCount, failedRows, openQuestions, totalCost } = plan;
  const noticeProps = getNoticeProps(plan, columns);

  return (
    <>
      {noticeProps && <Notice {...noticeProps} />}
      <TileRow>
        <StatTile
          label={openQuestions.length > 0 ? 'New' : 'Ready'}
          value={formatInteger(cardCount)}
          valueColor={cardCount > 0 ? colors.gain : colors.text}
        />
        <StatTile label="Already here" value={formatInteger(existingCount)} />
        <StatTile
          label="Need a fix"
          value={formatInteger(failedRows.length)}
          valueColor={failedRows.length > 0 ? colors.loss : colors.text}
        />
      </TileRow>
      {cardCount > 0 && (
        <TileRow>
          <StatTile
            label="Total cost"
            value={totalCost === null ? NO_VALUE : formatAmount(totalCost, currencySymbol)}
          />
        </TileRow>
      )}
    </>
  );
};

export default PlanSummary;
