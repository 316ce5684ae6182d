import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../theme/theme';

/** A FlatList below a SearchBox. It returns to the top whenever `scrollResetKey` changes. */
const SearchResultList = ({ scrollResetKey, ...flatListProps }) => {
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      initialNumToRender={8}
      windowSize={7}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...flatListProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});

export default SearchResultList;
