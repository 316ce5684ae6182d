import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { buildCardFields } from '../../test/builders';
import { createFakeServices } from '../../test/fakeServices';
import { readStoredCards } from '../../test/storedData';
import { ToastProvider } from '../components/ToastContext';
import { addCard } from '../features/cards/cardsSlice';
import { openStore } from './openStore';
import { useCommit } from './useCommit';

test('ignores a second call while the first is pending', async () => {
  const services = createFakeServices();
  const store = await openStore(services);
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <ToastProvider>{children}</ToastProvider>
    </Provider>
  );
  const { commitAction } = renderHook(useCommit, { wrapper }).result.current;

  await act(() =>
    Promise.all([
      commitAction(addCard(buildCardFields())),
      commitAction(addCard(buildCardFields())),
    ]),
  );

  expect(await readStoredCards(services)).toHaveLength(1);
});
