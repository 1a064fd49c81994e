import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceDatePicker } from './device-date-picker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="inline-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

function renderPicker() {
  DateTimePickerAndroid.open.mockClear();
  const props = {
    date: '2026-05-01',
    maximumDate: '2026-05-03',
    accentColor: 'green',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<DeviceDatePicker {...props} />);
  return props;
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.calls[0][0];

if (Platform.OS === 'android') {
  test('a confirmed dialog selects the local day and closes', () => {
    const { onSelect, onDismiss } = renderPicker();
    getDialogOptions().onValueChange({}, new Date(2026, 4, 2, 23, 30));
    expect(onSelect).toHaveBeenCalledWith('2026-05-02');
    expect(onDismiss).toHaveBeenCalled();
  });

  test('a dismissed dialog selects nothing', () => {
    const { onSelect, onDismiss } = renderPicker();
    getDialogOptions().onDismiss();
    expect(onSelect).not.toHaveBeenCalled();
    expect(onDismiss).toHaveBeenCalled();
  });

  test('new callback props do not open the dialog again', () => {
    const props = renderPicker();
    screen.rerender(<DeviceDatePicker {...props} onDismiss={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
} else {
  test('the inline picker selects the local day', () => {
    const { onSelect } = renderPicker();
    fireEvent(screen.getByTestId('inline-picker'), 'valueChange', {}, new Date(2026, 4, 2, 0, 30));
    expect(onSelect).toHaveBeenCalledWith('2026-05-02');
  });
}
