import { useMemo, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { addOpacity, colors, sizes, spacing, surfaces, textStyles } from '../../theme/theme';
import { joinLabelParts } from '../../utils/formatText';
import AppText from '../AppText';
import Icon from '../Icon';
import FieldFrame, { getFieldPadding } from './FieldFrame';
import SelectOption from './SelectOption';
import { usePickerFrameRef } from './usePickerFrameRef';

const TEXT_LINE_HEIGHT = 22;
const MAX_LIST_HEIGHT_FRACTION = 0.8;

const renderOption = (option, isSelected) => (
  <SelectOption option={option} isSelected={isSelected} />
);
const CHEVRON = <Icon name="chevron-down" size={18} color={colors.placeholder} />;

/**
 * A labelled picker. Each of `options` is { value, label } with an optional `shortLabel` for a
 * narrow field, `icon`, `iconColor`, and a `detail` in `detailColor` at the end of its row.
 */
const SelectField = ({
  ref,
  options,
  value,
  placeholder = 'Choose',
  onChange,
  onBlur,
  ...frameProps
}) => {
  const { label, isCompact } = frameProps;
  const frameRef = usePickerFrameRef(ref);
  const dropdownRef = useRef(null);
  const padding = getFieldPadding(isCompact);
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const listSize = {
    maxHeight: height * MAX_LIST_HEIGHT_FRACTION,
    paddingBottom: insets.bottom + spacing.sm,
    width,
  };
  // The text's padding gives Dropdown's touchable the height of a text input.
  const textPadding = {
    paddingLeft: padding,
    paddingVertical: Math.max((sizes.touchTarget - TEXT_LINE_HEIGHT * fontScale) / 2, 0),
  };

  // In a narrow window, "Raw · Near Mint" and a compact "Basketball" do not fit beside the chevron.
  const isNarrow = useIsNarrowWindow();
  const hasChevron = !(isCompact && isNarrow);
  const hasShortLabel = isCompact || isNarrow;

  // Dropdown writes `_index` onto its items, so it gets copies.
  const items = useMemo(
    () =>
      options.map((option) => ({
        ...option,
        selectedLabel: (hasShortLabel && option.shortLabel) || option.label,
        accessibilityLabel: joinLabelParts([option.label, option.detail]),
      })),
    [options, hasShortLabel],
  );

  function selectItem(item) {
    onChange(item.value);
    onBlur?.();
  }

  return (
    <FieldFrame ref={frameRef} {...frameProps}>
      <Dropdown
        ref={dropdownRef}
        // Only "auto" has the same layout on every device. "modal" treats some phones as tablets.
        mode="auto"
        dropdownPosition="bottom"
        data={items}
        value={value}
        valueField="value"
        labelField="selectedLabel"
        accessibilityLabel={label}
        itemAccessibilityLabelField="accessibilityLabel"
        placeholder={placeholder}
        autoScroll={false}
        onFocus={() => Keyboard.dismiss()}
        onChange={selectItem}
        renderItem={renderOption}
        renderRightIcon={() => hasChevron && CHEVRON}
        flatListProps={{
          accessibilityLabel: undefined,
          onAccessibilityEscape: () => dropdownRef.current.close(),
          initialNumToRender: items.length,
          ListHeaderComponent: (
            <AppText role="heading" variant="heading" style={styles.title}>
              {label}
            </AppText>
          ),
        }}
        selectedTextProps={{ numberOfLines: 1 }}
        activeColor={addOpacity(colors.accent, 0.08)}
        backgroundColor={colors.backdrop}
        containerStyle={[styles.list, listSize]}
        style={[styles.dropdown, { paddingRight: padding - spacing.xs }]}
        placeholderStyle={[styles.text, styles.placeholder, textPadding]}
        selectedTextStyle={[styles.text, textPadding]}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  dropdown: { flex: 1 },
  text: { ...textStyles.input, color: colors.text, lineHeight: TEXT_LINE_HEIGHT },
  placeholder: { color: colors.placeholder },
  // A bottom sheet, because a list as wide as the field is too narrow for a label and a detail.
  list: { ...surfaces.sheet, bottom: 0, left: 0, overflow: 'hidden', position: 'absolute' },
  title: { padding: spacing.gutter, paddingBottom: spacing.sm },
});

export default SelectField;
