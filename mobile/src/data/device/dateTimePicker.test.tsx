import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '@core/deviceServices';
import { dateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { default: NativeDateTimePicker, DateTimePickerAndroid } = jest.requireMock(
  '@react-native-community/datetimepicker',
);

function createPicker(overrides: Partial<DateTimePickerProps> = {}) {
  return (
    <dateTimePicker.Component
      mode="date"
      value="2027-03-09"
      locale="id-ID"
      isDark={false}
      accessibilityLabel="Tanggal"
      onChange={jest.fn()}
      onDismiss={jest.fn()}
      {...overrides}
    />
  );
}

function getNativeProps() {
  const picker = Platform.OS === 'ios' ? NativeDateTimePicker : DateTimePickerAndroid.open;
  return picker.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('is inline on iOS and a dialog on Android', () => {
  expect(dateTimePicker.presentation).toBe(Platform.select({ ios: 'inline', android: 'dialog' }));
});

it.each([
  ['date', '2027-03-09', '2027-03-09T12:00:00Z'],
  ['time', '07:05', '2000-01-01T07:05:00Z'],
] as const)('shows the %s %s in UTC', async (mode, value, expectedTimestamp) => {
  await render(createPicker({ mode, value }));

  expect(getNativeProps()).toMatchObject({
    mode,
    value: new Date(expectedTimestamp),
    timeZoneName: 'UTC',
  });
});

it.each([
  ['date', '2027-03-09', '2027-12-31'],
  ['time', '07:05', '23:59'],
] as const)('reports a chosen %s as wall-clock text', async (mode, value, expectedValue) => {
  const onChange = jest.fn();
  await render(createPicker({ mode, value, onChange }));

  getNativeProps().onValueChange({}, new Date('2027-12-31T23:59:00Z'));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it('calls the onChange of the latest render', async () => {
  const onChange = jest.fn();
  const { rerender } = await render(createPicker());
  await rerender(createPicker({ onChange }));

  getNativeProps().onValueChange({}, new Date('2027-03-10T12:00:00Z'));

  expect(onChange).toHaveBeenCalledWith('2027-03-10');
});

if (Platform.OS === 'ios') {
  it("uses the app's language and theme", async () => {
    await render(createPicker({ isDark: true }));

    expect(getNativeProps()).toMatchObject({ locale: 'id-ID', themeVariant: 'dark' });
  });
} else {
  it('does not reopen the dialog when its parent renders again', async () => {
    const { rerender } = await render(createPicker());

    await rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it.each(['onDismiss', 'onError'])("calls onDismiss for the dialog's %s", async callbackName => {
    const onDismiss = jest.fn();
    await render(createPicker({ onDismiss }));

    getNativeProps()[callbackName]();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', async () => {
    const { unmount } = await render(createPicker());

    await unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
