import uniqueId from 'lodash/uniqueId';

/** Opens the Cards tab on `segment` from any screen. A new `requestId` resets search and sort. */
export function openCardsTab(navigation, segment) {
  navigation.popTo('Tabs', { screen: 'Cards', params: { segment, requestId: uniqueId() } });
}
