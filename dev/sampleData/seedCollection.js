import { writePhoto } from '../../src/features/photos/photoStorage';
import { createDatabase } from '../../src/store/databaseReducer';
import { replaceDatabase } from '../../src/store/replaceDatabase';
import { openPhotoFiles } from '../services/photoFiles';
import { openStorage } from '../services/storage';
import {
  generateCardsWithNetLoss,
  generateCardsWithOldSales,
  generateCardsWithOneSale,
  generateUnsoldCards,
} from './dashboardScenarios';
import { drawCardArt } from './drawCardArt';
import { generateCards } from './generateCards';
import { generateExtremeCards } from './generateExtremeCards';

const SAMPLE_CARD_COUNT = 40;

const GENERATORS_BY_SEED = {
  extreme: generateExtremeCards,
  unsold: generateUnsoldCards,
  'one-sale': generateCardsWithOneSale,
  'net-loss': generateCardsWithNetLoss,
  'old-sales': generateCardsWithOldSales,
};

async function generateSampleCards(photoFiles) {
  const cards = generateCards(SAMPLE_CARD_COUNT);
  const photographedCards = cards.filter((card, index) => index % 4 !== 1);
  await Promise.all(
    photographedCards.map(async (card, index) => {
      card.photoPath = await writePhoto(photoFiles, await drawCardArt(card.playerName, index));
    }),
  );
  return cards;
}

async function generateSeedCards(seed) {
  if (seed === 'sample') {
    return generateSampleCards(await openPhotoFiles(seed));
  }
  return GENERATORS_BY_SEED[seed]?.() ?? generateCards(Number(seed));
}

/** Fills the database of `seed` ('sample', a key of GENERATORS_BY_SEED or a card count) if empty. */
export async function seedCollection(seed) {
  const storage = openStorage(seed);
  if ((await storage.getAllKeys()).length === 0) {
    await replaceDatabase(storage, createDatabase({ cards: await generateSeedCards(seed) }));
  }
}
