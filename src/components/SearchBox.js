import throttle from 'lodash.throttle';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsVeryNarrowWindow } from '../hooks/useIsNarrowWindow';
import { colors, spacing, surfaces } from '../theme/theme';
import AppTextInput from './AppTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

const SEARCH_INTERVAL_MS = 120;

/**
 * Owns its text, so that a keystroke renders only the box, and passes it to the stable callback
 * `onSearch` at most once per SEARCH_INTERVAL_MS. Change its `key` to clear it.
 */
const SearchBox = ({ label, onFocus, onSearch }) => {
  const isVeryNarrow = useIsVeryNarrowWindow();
  const [text, setText] = useState('');
  const searchThrottled = useMemo(() => throttle(onSearch, SEARCH_INTERVAL_MS), [onSearch]);
  useEffect(() => searchThrottled.cancel, [searchThrottled]);

  function changeText(nextText) {
    setText(nextText);
    searchThrottled(nextText);
  }

  return (
    <View style={styles.box}>
      <Icon name="magnify" color={colors.placeholder} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={isVeryNarrow ? 'Search' : label}
        value={text}
        onChangeText={changeText}
        onFocus={onFocus}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={colors.placeholder}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    ...surfaces.input,
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 6,
    overflow: 'hidden',
    paddingLeft: spacing.md,
  },
});

export default SearchBox;
