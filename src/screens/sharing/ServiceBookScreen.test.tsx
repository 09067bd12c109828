import { readSharedFile } from '@test/files';
import { renderApp } from '@test/renderApp';
import { AMOUNT_PATTERN, buildSaleRecords } from '@test/sharing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

async function openServiceBook() {
  const changes = buildSaleRecords();
  const app = await renderApp({ changes, path: `/garage/${changes.bikes[0].id}/service-book` });
  await screen.findByText('Front brake pads');
  return app;
}

async function pressPrint() {
  await act(async () => fireEvent.press(screen.getByText('Print')));
  return jest.mocked(printAsync).mock.lastCall[0];
}

test('prints offline, without costs or private values', async () => {
  const { setOffline } = await openServiceBook();
  await setOffline(true);

  const { html } = await pressPrint();

  expect(html).toContain('Engine oil, Oil filter');
  expect(html).not.toMatch(AMOUNT_PATTERN);
  expect(html).not.toContain('SECRET');
});

test('previews and prints costs by choice', async () => {
  await openServiceBook();

  fireEvent(screen.getByLabelText('Hide costs'), 'valueChange', false);

  expect(screen.getByText('$808.49')).toBeOnTheScreen();
  expect((await pressPrint()).html).toContain('$412.75');
});

test('sets the page margins once: by option on iOS, by CSS on Android', async () => {
  await openServiceBook();

  const { html, margins } = await pressPrint();

  expect(margins !== undefined).toBe(Platform.OS === 'ios');
  expect(html.includes('@page')).toBe(Platform.OS === 'android');
});

test('shares the PDF under the name of the bike', async () => {
  jest.mocked(printToFileAsync).mockImplementationOnce(async () => {
    const file = new File(Paths.cache, 'random-name.pdf');
    file.create();
    file.write('%PDF');
    return { uri: file.uri, numberOfPages: 1 };
  });
  await openServiceBook();

  fireEvent.press(screen.getByText('Share PDF'));

  await waitFor(() =>
    expect(readSharedFile()).toEqual({
      fileName: '2021 Yamaha MT-07 service history.pdf',
      mimeType: 'application/pdf',
      content: '%PDF',
    }),
  );
});

test('says nothing when the print dialog is closed', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await openServiceBook();

  await pressPrint();

  expect(screen.queryByText("The service book couldn't be printed")).toBeNull();
});

test('reports a failure to print', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No print service is installed.'));
  await openServiceBook();

  await pressPrint();

  expect(await screen.findByText("The service book couldn't be printed")).toBeOnTheScreen();
});
