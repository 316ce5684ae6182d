import { mapInBatches } from '../../utils/mapInBatches';
import {
  BACKUP_RULES,
  CARD_RULES,
  EVENT_RULES,
  FEE_PROFILE_RULES,
  SALE_RULES,
  SETTINGS_RULES,
} from './recordRules';

/** Throws unless `rules[fieldName](value, record, parentCard)` holds for every rule. */
function assertRecord(recordName, record, rules, parentCard) {
  for (const fieldName in rules) {
    if (!rules[fieldName](record?.[fieldName], record, parentCard)) {
      throw new Error(`${recordName}.${fieldName} is missing or invalid`);
    }
  }
}

/** Returns a function that throws when it receives the same value a second time. */
function createUniquenessCheck(fieldName) {
  const seenValues = new Set();
  return (value) => {
    if (seenValues.has(value)) {
      throw new Error(`${fieldName} has the duplicate value ${value}`);
    }
    seenValues.add(value);
  };
}

function createCardValidator() {
  const assertUniqueCardId = createUniquenessCheck('card.id');
  const assertUniquePhotoPath = createUniquenessCheck('card.photoPath');
  const assertUniqueSaleId = createUniquenessCheck('sale.id');
  const assertUniqueEventId = createUniquenessCheck('event.id');

  return (card) => {
    assertRecord('card', card, CARD_RULES);
    assertUniqueCardId(card.id);
    if (card.photoPath !== null) {
      assertUniquePhotoPath(card.photoPath);
    }
    if (card.sale !== null) {
      assertRecord('sale', card.sale, SALE_RULES, card);
      assertUniqueSaleId(card.sale.id);
    }
    for (const event of card.events) {
      assertRecord('event', event, EVENT_RULES, card);
      assertUniqueEventId(event.id);
    }
  };
}

/** Rejects at the first invalid or duplicate record. `options` are those of mapInBatches. */
export async function validateBackup(backup, options) {
  assertRecord('backup', backup, BACKUP_RULES);
  assertRecord('settings', backup.settings, SETTINGS_RULES);

  const assertUniqueProfileId = createUniquenessCheck('feeProfile.id');
  for (const profile of backup.feeProfiles) {
    assertRecord('feeProfile', profile, FEE_PROFILE_RULES);
    assertUniqueProfileId(profile.id);
  }

  await mapInBatches(backup.cards, createCardValidator(), options);
}
