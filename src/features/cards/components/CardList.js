import { useSelector } from 'react-redux';
import SearchResultList from '../../../components/SearchResultList';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import CardRow from './CardRow';

const CardList = ({ cards, scrollResetKey, emptyView, onOpenCard }) => {
  const currencySymbol = useSelector(selectCurrencySymbol);

  return (
    <SearchResultList
      data={cards}
      renderItem={({ item }) => (
        <CardRow card={item} currencySymbol={currencySymbol} onOpen={onOpenCard} />
      )}
      ListEmptyComponent={emptyView}
      scrollResetKey={scrollResetKey}
    />
  );
};

export default CardList;
