import { useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useDispatch } from 'react-redux';
import { discardDraft } from '../features/cardForm/draftsSlice';
import { FormId } from '../features/cardForm/formIds';
import { setDatabase } from './databaseReducer';

/**
 * For a screen that replaces all data in the open store. `writeDatabase(database)` commits it, and
 * `resetScreens()` then opens the Dashboard with every tab remounted, because a mounted tab holds
 * typed text and a photo path.
 */
export function useDatabaseReplacement() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function resetScreens() {
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    // The previous Add tab wrote a draft if the app entered the background since the commit.
    dispatch(discardDraft(FormId.Add)).catch(noop);
  }

  return { writeDatabase: (database) => dispatch(setDatabase(database)), resetScreens };
}
