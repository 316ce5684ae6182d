import { colors } from '../../theme/theme';
import { EventType } from '../cards/cardModel';

export const EVENT_APPEARANCE = {
  [EventType.Added]: { label: 'Added', icon: 'plus', color: colors.info },
  [EventType.Listed]: { label: 'Listed', icon: 'tag-outline', color: colors.accent },
  [EventType.Unlisted]: {
    label: 'Back to Inventory',
    icon: 'archive-outline',
    color: colors.textSecondary,
  },
  [EventType.Sold]: { label: 'Sold', icon: 'check', color: colors.gain },
  [EventType.SaleReverted]: { label: 'Sale reverted', icon: 'undo', color: colors.warning },
};
