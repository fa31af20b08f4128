import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { FakeDateTimePicker } from '../../dev/FakeDateTimePicker';
import { LIGHT_THEME } from '../constants/theme';
import { DateTimePicker } from './DateTimePicker';

const PICKER_CASES = [
  {
    mode: 'date',
    value: '2027-03-27',
    shown: '2027-03-27T12:00Z',
    picked: '2027-03-28T12:00Z',
    expected: '2027-03-28',
  },
  { mode: 'time', value: '06:30', shown: '2000-01-01T06:30Z', picked: '2000-01-01T00:05Z', expected: '00:05' },
];

function ThemeWrapper({ children }) {
  return <PaperProvider theme={LIGHT_THEME}>{children}</PaperProvider>;
}

async function renderPicker(Picker, { mode = 'time', value = '06:30' } = {}) {
  const props = { mode, value, label: 'Your call', onConfirm: jest.fn(), onDismiss: jest.fn() };
  await render(<Picker {...props} />, { wrapper: ThemeWrapper });
  return props;
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

jest.useFakeTimers();

afterEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeAll(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  });

  test.each(PICKER_CASES)('confirms a $mode from the dialog', async ({ mode, value, shown, picked, expected }) => {
    const { onConfirm } = await renderPicker(DateTimePicker, { mode, value });

    getDialogOptions().onValueChange({}, new Date(picked));

    expect(getDialogOptions()).toMatchObject({ mode, value: new Date(shown), timeZoneName: 'UTC' });
    expect(onConfirm).toHaveBeenCalledWith(expected);
  });

  test('keeps one dialog open across renders, and dismisses through the latest callback', async () => {
    const props = await renderPicker(DateTimePicker);
    const onDismiss = jest.fn();
    await screen.rerender(<DateTimePicker {...props} onDismiss={onDismiss} />);

    getDialogOptions().onDismiss();

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog when unmounted', async () => {
    await renderPicker(DateTimePicker);

    await screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  const getWheel = () => screen.container.queryAll(({ type }) => type === 'RNDateTimePicker')[0];
  const turnWheel = (instant) => fireEvent(getWheel(), 'change', { nativeEvent: { timestamp: Date.parse(instant) } });

  beforeAll(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test.each(PICKER_CASES)('confirms a $mode from the wheel', async ({ mode, value, shown, picked, expected }) => {
    const { onConfirm } = await renderPicker(DateTimePicker, { mode, value });
    expect(getWheel().props).toMatchObject({ date: Date.parse(shown), timeZoneName: 'UTC' });

    await turnWheel(picked);
    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[expected]]);
  });

  test('discards the wheel’s value when the sheet is closed', async () => {
    const { onConfirm, onDismiss } = await renderPicker(DateTimePicker);

    await turnWheel('2000-01-01T09:00Z');
    await pressButton('Close');

    expect(onConfirm).not.toHaveBeenCalled();
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});

describe('the stand-in', () => {
  test.each([
    ['time', '05:45', [['05:45']]],
    ['time', '25:00', []],
    ['date', '2027-06-08', [['2027-06-08']]],
    ['date', '2027-02-30', []],
  ])('in %s mode answers %s with the confirmations %j', async (mode, text, expectedCalls) => {
    const { onConfirm } = await renderPicker(FakeDateTimePicker, { mode });

    await fireEvent.changeText(screen.getByLabelText('Your call value'), text);
    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual(expectedCalls);
  });
});
