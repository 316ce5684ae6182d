import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { spacing } from '../../../theme/theme';
import { selectCurrencySymbol } from '../../settings/settingsSlice';
import CardRow from './CardRow';

/** The list of `cards`. It returns to the top whenever `scrollResetKey` changes. */
const CardList = ({ cards, scrollResetKey, emptyView, onOpenCard }) => {
  const currencySymbol = useSelector(selectCurrencySymbol);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      data={cards}
      renderItem={({ item }) => (
        <CardRow card={item} currencySymbol={currencySymbol} onOpen={onOpenCard} />
      )}
      ListEmptyComponent={emptyView}
      initialNumToRender={8}
      windowSize={7}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});

export default CardList;
