import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function typeInField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Picks `date` in the platform's picker of the date field that has `label`. */
export async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}: `));
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(`${date}T12:00:00`));
  if (Platform.OS === 'ios') await pressButton('Done');
}
