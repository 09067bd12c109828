import { renderComponent } from '@test/renderComponent';
import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import Toast from 'react-native-toast-message';

import { Sheet } from './Sheet';
import { ToastHost } from './ToastHost';

function createContent(isSheetOpen) {
  return (
    <>
      {isSheetOpen && <Sheet title="Battery check" onClose={() => {}} />}
      <ToastHost />
    </>
  );
}

beforeEach(async () => {
  await renderComponent(createContent(true));
  act(() => Toast.show({ type: 'error', text1: 'Not saved', autoHide: false }));
});

test('shows an error toast inside the open sheet', () => {
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeOnTheScreen();
});

test('shows the error as a toast after the sheet closes', () => {
  screen.rerender(createContent(false));
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('removes the error when the toast ends', () => {
  act(() => Toast.hide());
  expect(screen.queryByText('Not saved')).toBeNull();
});
