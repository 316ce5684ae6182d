import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { settleApp } from '../../../test/clock';
import { createFakeServices } from '../../../test/fakeServices';
import { launchApp } from '../../../test/renderApp';
import { pressButton, pressTab } from '../../../test/userActions';
import AndroidDatePicker from './DatePicker.android';
import IosDatePicker from './DatePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const SELECTED_DATE_TIME = '2026-12-06T23:30:00';

async function openDatePicker(DatePicker) {
  await launchApp({ ...createFakeServices(), DatePicker });
  await pressTab('Add');
  await pressButton('Purchase date');
}

test('the iOS sheet sets the date chosen in its calendar', async () => {
  await openDatePicker(IosDatePicker);

  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, new Date(SELECTED_DATE_TIME));
  await pressButton('Set Date');

  expect(screen.getByText('Dec 6, 2026')).toBeVisible();
});

test('the Android dialog sets the chosen date', async () => {
  await openDatePicker(AndroidDatePicker);

  act(() =>
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(SELECTED_DATE_TIME)),
  );
  await settleApp();

  expect(screen.getByText('Dec 6, 2026')).toBeVisible();
});

test('the Android dialog opens again after it was dismissed', async () => {
  await openDatePicker(AndroidDatePicker);
  act(() => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss());

  await pressButton('Purchase date');

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(2);
});
