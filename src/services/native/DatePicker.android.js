import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/** Opens the system date dialog each time `isVisible` becomes true. */
const DatePicker = ({ isVisible, date, maximumDate, onSelect, onCancel }) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: date,
      maximumDate,
      onValueChange: (event, selectedDate) => onSelect(selectedDate),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    if (isVisible) {
      openDialog();
    }
  }, [isVisible]);

  return null;
};

export default DatePicker;
