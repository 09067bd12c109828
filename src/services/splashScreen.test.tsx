import { renderSignedOutApp } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(() => jest.mocked(hide).mockReset());

test('stays until the first screen is rendered', async () => {
  jest.mocked(hide).mockImplementation(() => screen.queryByLabelText('Email') !== null);

  await renderSignedOutApp();

  expect(preventAutoHideAsync).toHaveBeenCalled();
  await waitFor(() => expect(hide).toHaveNthReturnedWith(1, true));
});

test('ends when the first screen crashes', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();
  const getCurrentTime = () => {
    throw new Error('The clock failed.');
  };

  await renderSignedOutApp({ services: { getCurrentTime } });

  await waitFor(() => expect(hide).toHaveBeenCalled());
  expect(screen.queryByLabelText('Email')).toBeNull();
  errorSpy.mockRestore();
});
