import {useState} from 'react';
import {Platform} from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import DateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {LookProvider} from '~theme';
import {DateTimeInput} from './DateTimeInput';

test('a day chosen late in the evening stays that day, and a redraw leaves the open picker alone', async () => {
  const evening = new Date(2026, 2, 1, 23, 30);
  const onChange = jest.fn();
  let answer;
  DateDialog.open.mockImplementation(
    () => new Promise(resolve => (answer = resolve)),
  );
  const field = () => (
    <DateTimeInput
      mode="date"
      label="Due"
      value=""
      onChange={day => onChange(day)}
    />
  );
  render(field(), {wrapper: LookProvider});
  fireEvent.press(screen.getByRole('button', {name: 'Due'}));
  screen.rerender(field());
  if (Platform.OS === 'android') {
    expect(DateDialog.open).toHaveBeenCalledTimes(1);
    answer({action: 'dateSetAction', timestamp: evening.getTime()});
  } else {
    await screen.findByRole('button', {name: 'Done'});
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      evening,
    );
  }
  await waitFor(() => expect(onChange).toHaveBeenLastCalledWith('2026-03-01'));
  if (Platform.OS === 'ios') {
    fireEvent.press(await screen.findByRole('button', {name: 'Done'}));
  }
  await screen.findByRole('button', {name: 'Due', expanded: false});
});

if (Platform.OS === 'ios') {
  test('the calendar stays while its month wheel turns, and goes at a tap on a day', async () => {
    const Due = () => {
      const [value, onChange] = useState('2026-01-31');
      return <DateTimeInput mode="date" label="Due" {...{value, onChange}} />;
    };
    const report = date =>
      fireEvent(
        screen.UNSAFE_getByType(DateTimePicker),
        'valueChange',
        {},
        date,
      );
    render(<Due />, {wrapper: LookProvider});
    fireEvent.press(screen.getByRole('button', {name: 'Due'}));
    await screen.findByRole('button', {name: 'Done'});
    report(new Date(2026, 1, 28));
    report(new Date(2027, 1, 28));
    report(new Date(2027, 1, 3));
    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
    expect(screen.getByText(/Feb.* 2027/)).toHaveTextContent(/\b3\b/);
  });

  test('the time wheels open over the form, and stay until Done', async () => {
    const onChange = jest.fn();
    render(
      <DateTimeInput
        mode="time"
        label="Ends"
        value="09:00"
        onChange={onChange}
      />,
      {wrapper: LookProvider},
    );
    fireEvent.press(screen.getByRole('button', {name: 'Ends'}));
    await screen.findByRole('button', {name: 'Done'});
    const wheels = screen.UNSAFE_getByType(DateTimePicker);
    fireEvent(wheels, 'valueChange', {}, new Date(2001, 0, 10, 14, 30));
    expect(onChange.mock.calls).toEqual([['14:30']]);
    fireEvent.press(screen.getByRole('button', {name: 'Done'}));
    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
  });
}
