import DateSheet from '../../src/components/fields/DateSheet';
import { formatIsoDate, parseDate } from '../../src/utils/dates';

const Calendar = ({ date, maximumDate, onChange }) => (
  <input
    type="date"
    className="calendar"
    aria-label="Calendar"
    defaultValue={formatIsoDate(date)}
    max={formatIsoDate(maximumDate)}
    onChange={({ target }) => target.value && onChange(parseDate(target.value))}
  />
);

const DatePicker = (props) => <DateSheet Calendar={Calendar} {...props} />;

export default DatePicker;
