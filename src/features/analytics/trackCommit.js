import { AnalyticsEvent } from '../../services/analytics';
import { setLotPrice } from '../bulkAdd/bulkBatchSlice';
import {
  addCard,
  deleteCard,
  listCard,
  revertSale,
  sellCard,
  unlistCard,
  updateCard,
  updateSale,
} from '../cards/cardsSlice';

const EVENT_NAMES_BY_ACTION_TYPE = {
  [addCard.type]: AnalyticsEvent.CardAdded,
  [updateCard.type]: AnalyticsEvent.CardEdited,
  [listCard.type]: AnalyticsEvent.CardListed,
  [unlistCard.type]: AnalyticsEvent.CardUnlisted,
  [deleteCard.type]: AnalyticsEvent.CardDeleted,
  [sellCard.type]: AnalyticsEvent.SaleConfirmed,
  [updateSale.type]: AnalyticsEvent.SaleEdited,
  [revertSale.type]: AnalyticsEvent.SaleReverted,
  [setLotPrice.type]: AnalyticsEvent.LotPriced,
};

/**
 * Tracks the event for `action.type` while `settings.analyticsEnabled` is true, and empties the
 * queue when the commit makes it false. The payload of `action` is never read.
 */
export function trackCommit(analytics, { action, previousDatabase, database }) {
  const wasEnabled = previousDatabase.settings.analyticsEnabled;
  const isEnabled = database.settings.analyticsEnabled;
  const eventName = EVENT_NAMES_BY_ACTION_TYPE[action.type];

  if (isEnabled && eventName) {
    analytics.track(eventName);
  }
  if (wasEnabled && !isEnabled) {
    analytics.clearQueue();
  }
}
