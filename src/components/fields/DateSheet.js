import { useState } from 'react';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Sheet from '../Sheet';
import SheetLayout from '../SheetLayout';

const DateForm = ({ Calendar, title, date, maximumDate, onSelect, onCancel }) => {
  const [pendingDate, setPendingDate] = useState(date);
  return (
    <SheetLayout
      title={title}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
          <Button label="Set Date" onPress={() => onSelect(pendingDate)} />
        </ButtonRow>
      }
    >
      <Calendar date={pendingDate} maximumDate={maximumDate} onChange={setPendingDate} />
    </SheetLayout>
  );
};

/** A DatePicker service for a platform whose `Calendar` is an inline view and not a dialog. */
const DateSheet = ({ isVisible, ...formProps }) => (
  <Sheet isVisible={isVisible} onClose={formProps.onCancel}>
    <DateForm {...formProps} />
  </Sheet>
);

export default DateSheet;
