import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../theme/theme';
import Button from './Button';
import Divider from './Divider';
import Sheet from './Sheet';
import SheetLayout from './SheetLayout';

/** A sheet around a list of any length. Other props go to FlatList. */
const ListSheet = ({ isVisible, title, subtitle, onClose, ...listProps }) => (
  <Sheet isVisible={isVisible} onClose={onClose}>
    <SheetLayout
      title={title}
      subtitle={subtitle}
      isScrollable={false}
      footer={<Button label="Close" variant="secondary" onPress={onClose} />}
    >
      <FlatList
        windowSize={5}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.list}
        {...listProps}
      />
    </SheetLayout>
  </Sheet>
);

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
});

export default ListSheet;
