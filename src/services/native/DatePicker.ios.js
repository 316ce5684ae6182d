import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import DateSheet from '../../components/fields/DateSheet';
import { colors } from '../../theme/theme';

const Calendar = ({ date, maximumDate, onChange }) => (
  <DateTimePicker
    mode="date"
    display="inline"
    themeVariant="dark"
    accentColor={colors.accent}
    value={date}
    maximumDate={maximumDate}
    onValueChange={(event, nextDate) => onChange(nextDate)}
    style={styles.calendar}
  />
);

const DatePicker = (props) => <DateSheet Calendar={Calendar} {...props} />;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});

export default DatePicker;
