import { selectIsBatchOpen } from '../features/bulkAdd/bulkBatchSlice';
import { selectDraft } from '../features/cardForm/draftsSlice';
import { FormId } from '../features/cardForm/formIds';
import { selectCardById } from '../features/cards/cardSelectors';

const createTabsRoute = (tabName) => ({ name: 'Tabs', params: { screen: tabName } });

/** Selects the navigation state that reopens an interrupted form, or undefined for the default. */
export function selectInitialNavigationState(state) {
  if (selectIsBatchOpen(state) || selectDraft(state, FormId.Bulk)) {
    return { routes: [createTabsRoute('Add'), { name: 'BulkAdd' }] };
  }
  const editDraft = selectDraft(state, FormId.Edit);
  if (editDraft && selectCardById(state, editDraft.cardId)) {
    const params = { cardId: editDraft.cardId };
    return {
      routes: [
        createTabsRoute('Cards'),
        { name: 'CardDetail', params },
        { name: 'EditCard', params },
      ],
    };
  }
  return selectDraft(state, FormId.Add) && { routes: [createTabsRoute('Add')] };
}
