import { renderComponent, testOnPlatform } from '@test/renderComponent';
import { pressButton } from '@test/screenActions';
import { screen } from '@testing-library/react-native';

import { toCalendarDate } from '@/domain/dates';

import { DateInput } from './DateInput';

async function openPicker(props) {
  await renderComponent(<DateInput label="Date" value="" onChange={jest.fn()} {...props} />);
  await pressButton(/^Date: /);
  return screen.getByTestId('date-picker').props;
}

test.each([
  [{ minDate: '2026-07-01' }, '2026-07-01'],
  [{ maxDate: '2026-05-01' }, '2026-05-01'],
])('opens at the nearest date within %o', async (bounds, expected) => {
  const { value } = await openPicker(bounds);
  expect(toCalendarDate(value)).toBe(expected);
});

test('gives the picker ordered bounds when minDate is after maxDate', async () => {
  const picker = await openPicker({ minDate: '2026-06-13', maxDate: '2026-06-12' });
  expect(picker.minimumDate.getTime()).toBeLessThan(picker.maximumDate.getTime());
});

testOnPlatform('android')('keeps the open dialog as it is when the form renders', async () => {
  const { onValueChange, onDismiss } = await openPicker();

  screen.rerender(<DateInput label="Date" value="" onChange={jest.fn()} />);

  expect(screen.getByTestId('date-picker').props).toMatchObject({ onValueChange, onDismiss });
});
