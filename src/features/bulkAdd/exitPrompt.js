import { DISCARD_PROMPT } from '../../components/discardPrompt';
import { getLotSizeSentence, getUnassignedWarning } from './lotText';

export const FINISH_LOT_PROMPT = {
  icon: 'package-variant-closed',
  title: 'Finish this lot?',
  confirmLabel: 'Finish lot',
  cancelLabel: 'Keep Adding',
  isDestructive: false,
};

const DISCARD_CARD_PROMPT = { ...DISCARD_PROMPT, title: 'Discard this card?' };

/**
 * Returns the ConfirmDialog props to show before leaving Bulk Add, or null to leave at once.
 * Back is easy to trigger by accident, so it also confirms a lot that is fully assigned.
 */
export function getExitPrompt({ isBack, hasUnsavedCard, lot, currencySymbol }) {
  const sentences = [
    hasUnsavedCard && "The card you're typing hasn't been saved. The ones you added are kept.",
    lot && isBack && getLotSizeSentence(lot, currencySymbol),
    lot && getUnassignedWarning(lot, currencySymbol),
  ].filter(Boolean);

  if (sentences.length === 0) {
    return null;
  }
  return {
    ...(hasUnsavedCard ? DISCARD_CARD_PROMPT : FINISH_LOT_PROMPT),
    message: sentences.join('\n\n'),
  };
}
