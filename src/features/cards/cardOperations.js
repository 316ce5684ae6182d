// The state changes of one card. Each function mutates `card`, which is an Immer draft or a card
// that is not stored yet, and throws on an invalid status transition.
import max from 'lodash/max';
import { v4 as createUuid } from 'uuid';
import { getTimestamp } from '../../utils/dates';
import { calculateSale } from '../sales/saleMath';
import { EventType, Status } from './cardModel';

/** Creates the id and timestamp of an event before dispatch, which keeps reducers pure. */
export function createEventMetadata(at = getTimestamp()) {
  return { id: createUuid(), at };
}

/** Returns a new Inventory card with the validated `fields` and an Added event. */
export function createCard({ id = createUuid(), ...fields }, createdAt = getTimestamp()) {
  return {
    id,
    ...fields,
    status: Status.Inventory,
    createdAt,
    updatedAt: createdAt,
    sale: null,
    events: [{ ...createEventMetadata(createdAt), cardId: id, type: EventType.Added }],
  };
}

function assertStatus(card, expectedStatuses) {
  if (!expectedStatuses.includes(card.status)) {
    throw new Error(
      `Card ${card.id} has status ${card.status}, expected ${expectedStatuses.join(' or ')}`,
    );
  }
}

/** Never moves `updatedAt` back, so it is not before any event even after a clock change. */
function setUpdatedAt(card, timestamp) {
  card.updatedAt = max([card.updatedAt, timestamp]);
}

function changeStatus(card, status, eventType, eventMetadata) {
  card.status = status;
  setUpdatedAt(card, eventMetadata.at);
  card.events.push({ ...eventMetadata, cardId: card.id, type: eventType });
}

function setSale(card, saleId, terms) {
  const { feeAmount, profit } = calculateSale(terms, card.purchasePrice);
  card.sale = { ...terms, id: saleId, cardId: card.id, feeAmount, profit };
}

/** Returns the status that a sold card had before its sale. */
export function getStatusBeforeSale(card) {
  const listingEvents = card.events.filter(
    ({ type }) => type === EventType.Listed || type === EventType.Unlisted,
  );
  return listingEvents.at(-1)?.type === EventType.Listed ? Status.Listed : Status.Inventory;
}

/** Assigns `fields`. A sold card keeps its fee and gets the profit for its new purchase price. */
export function applyFields(card, { fields, updatedAt }) {
  Object.assign(card, fields);
  setUpdatedAt(card, updatedAt);
  if (card.sale) {
    setSale(card, card.sale.id, card.sale);
  }
}

export function applyListing(card, { eventMetadata }) {
  assertStatus(card, [Status.Inventory]);
  changeStatus(card, Status.Listed, EventType.Listed, eventMetadata);
}

export function applyUnlisting(card, { eventMetadata }) {
  assertStatus(card, [Status.Listed]);
  changeStatus(card, Status.Inventory, EventType.Unlisted, eventMetadata);
}

export function applySale(card, { saleId, terms, eventMetadata }) {
  assertStatus(card, [Status.Inventory, Status.Listed]);
  setSale(card, saleId, terms);
  changeStatus(card, Status.Sold, EventType.Sold, eventMetadata);
}

export function applySaleTerms(card, { terms, updatedAt }) {
  assertStatus(card, [Status.Sold]);
  setSale(card, card.sale.id, terms);
  setUpdatedAt(card, updatedAt);
}

export function applySaleReversal(card, { eventMetadata }) {
  assertStatus(card, [Status.Sold]);
  card.sale = null;
  changeStatus(card, getStatusBeforeSale(card), EventType.SaleReverted, eventMetadata);
}
