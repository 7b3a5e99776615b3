import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '@/shell/strings';
import { OverlayHost } from '@/components';
import { phone } from '@/testing/phone';

import { MomentBox } from './MomentBox';

const box = (onChange) => (
  <MomentBox mode="date" label="Due" value="2031-05-06" onChange={onChange} />
);

function openPicker() {
  render(box(jest.fn()), { wrapper: OverlayHost });
  fireEvent.press(screen.getByRole('button', { name: /^Due/ }));
}

it('keeps a date that is picked but not yet confirmed while its screen renders', async () => {
  const picked = new Date(2031, 4, 20, 12);
  const onChange = jest.fn();
  openPicker();

  if (Platform.OS === 'android') phone.dialog.shows = picked.getTime();
  else fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, picked);
  screen.rerender(box(onChange));
  if (Platform.OS === 'android') await act(async () => phone.dialog.confirm());
  else fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([['2031-05-20']]);
});

it('takes its picker away when it goes', () => {
  const isOpen = () => Boolean(phone.dialog ?? screen.queryByRole('heading', { name: 'Due' }));
  openPicker();
  expect(isOpen()).toBe(true);
  screen.rerender(<></>);
  expect(isOpen()).toBe(false);
});
