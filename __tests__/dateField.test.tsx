import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';
import { DateField } from '../src/components/DateField';
import '../src/i18n';
import { clockLabel } from '../src/i18n/dates';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
  getCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));

it("opens Android's dialog once, however often the form renders, and takes its answer", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  const onChange = jest.fn();
  const field = () => (
    <DateField mode="time" label="Time" initialValue="09:00" onChange={(time) => onChange(time)} />
  );
  render(field());
  fireEvent.press(screen.getByLabelText('Time'));
  screen.rerender(field());
  expect(open).toHaveBeenCalledTimes(1);

  act(() => open.mock.calls[0][0].onValueChange({}, new Date(2024, 0, 10, 21, 30)));
  expect(onChange.mock.calls).toEqual([['21:30']]);
  expect(screen.getByText('21:30')).toBeOnTheScreen();
});

it.each(['fa-IR', 'th-TH', 'ar-SA-u-ca-islamic'])(
  'asks for the calendar and digits of the grid in the locale %s',
  (languageTag) => {
    jest.isolateModules(() => {
      jest.requireMock('expo-localization').getLocales.mockReturnValueOnce([{ languageTag }]);
      expect(jest.requireActual('../src/i18n/dates').monthLabel('2027-03-04')).toContain('2027');
    });
  },
);

it.each([
  [true, /^0?0:05$/],
  [false, /^12:05\sAM$/],
  [null, /^12:05\sAM$/],
])('shows times as the phone does when its 24-hour switch is %s', (uses24hourClock, label) => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ uses24hourClock }]);
  expect(clockLabel(new Date(2024, 0, 10, 0, 5).getTime())).toMatch(label);
});
