import { useActionAfterClose } from '../hooks/useActionAfterClose';
import { colors } from '../theme/theme';
import Button from './Button';
import Icon from './Icon';
import ListPanel from './ListPanel';
import ListRow from './ListRow';
import Sheet from './Sheet';
import SheetLayout from './SheetLayout';

/**
 * A sheet of `options`: { label, icon, iconColor, isSelected, onSelect }. `onSelect` runs after
 * the sheet has closed.
 */
const OptionSheet = ({ isVisible, title, options, onClose }) => {
  const { closeWithAction, runPendingAction } = useActionAfterClose(onClose);
  return (
    <Sheet isVisible={isVisible} onClose={onClose} onHidden={runPendingAction}>
      <SheetLayout
        title={title}
        footer={<Button label="Cancel" variant="secondary" onPress={onClose} />}
      >
        <ListPanel>
          {options.map(({ label, icon, iconColor, isSelected, onSelect }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              iconColor={iconColor}
              hasChevron={false}
              aria-selected={isSelected}
              trailing={isSelected && <Icon name="check" color={colors.accent} />}
              onPress={() => closeWithAction(onSelect)}
            />
          ))}
        </ListPanel>
      </SheetLayout>
    </Sheet>
  );
};

export default OptionSheet;
