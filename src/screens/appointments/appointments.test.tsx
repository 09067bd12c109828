import { getInboxClient, getMessages } from '@test/accounts';
import { buildServiceLog } from '@test/builders';
import { readSharedFile } from '@test/files';
import { createEventMock, expoCalendarMock } from '@test/mocks/expoCalendar';
import { renderApp } from '@test/renderApp';
import { buildShopGarage, CONFIRMED } from '@test/shops';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

beforeEach(() => createEventMock.mockClear());

async function openRequestForm(options) {
  const { shop, changes } = buildShopGarage(options);
  const app = await renderApp({ changes, path: `/request-appointment?shopId=${shop.id}` });
  await screen.findByLabelText('Message');
  return { ...app, shop };
}

async function openAppointment(appointmentValues = {}) {
  const { shop, appointment, changes } = buildShopGarage({ appointment: appointmentValues });
  return { ...(await renderApp({ changes, path: `/appointment/${appointment.id}` })), shop };
}

test('preselects the due jobs only', async () => {
  await openRequestForm();

  fireEvent.press(screen.getByText('Show 1 more job'));

  expect(screen.getByRole('checkbox', { name: /Brake fluid/ })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: /Engine oil/ })).not.toBeChecked();
});

test('sends the previewed email with the rider as Reply-To', async () => {
  const { account, shop } = await openRequestForm();
  fireEvent.press(screen.getByText('Preview email'));
  const previewText = (await screen.findByText(/^Hello Ridge Road Moto/)).props.children;

  fireEvent.press(screen.getByText('Send request'));
  await screen.findByText('Request sent');

  const [message] = await getMessages(shop.email);
  expect(message.text.replaceAll('\r\n', '\n')).toContain(previewText);
  expect(message.replyTo).toContain(account.email);
});

test('offers a call when the shop has no email address', async () => {
  await openRequestForm({ shop: { email: '' } });

  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
  expect(screen.queryByText('Preview email')).toBeNull();
});

test('keeps the draft while offline', async () => {
  const app = await openRequestForm();
  await app.setOffline(true);

  fireEvent.press(screen.getByText('Preview email'));

  expect(await screen.findByText(/Your draft is saved/)).toBeOnTheScreen();
});

test('offers Retry after an SMTP failure', async () => {
  const { shop } = await openAppointment();
  await getInboxClient().post('/api/smtp-failures', { to: shop.email, isEnabled: true });
  fireEvent.press(await screen.findByText('Send request'));
  await screen.findByText("The email wasn't sent");
  await getInboxClient().post('/api/smtp-failures', { to: shop.email, isEnabled: false });

  fireEvent.press(await screen.findByRole('button', { name: 'Retry', busy: false }));

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

test('confirms the first preferred date at nine', async () => {
  const { account } = await openAppointment();
  fireEvent.press(await screen.findByText('Set date and time'));

  fireEvent.press(screen.getByText('Confirm appointment'));

  await waitFor(async () => {
    expect((await account.pullRecords()).appointmentRequests).toMatchObject([
      { status: 'confirmed', scheduledAt: new Date('2026-06-20T09:00').toISOString() },
    ]);
  });
});

test('adds the event to the calendar once', async () => {
  await openAppointment(CONFIRMED);
  const button = await screen.findByText('Add to calendar');

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Added to your calendar');
  expect(createEventMock.mock.calls).toMatchObject([
    [{ title: 'Daily at Ridge Road Moto', startDate: new Date(CONFIRMED.scheduledAt) }],
  ]);
});

test('shares an .ics file when calendar permission is denied', async () => {
  expoCalendarMock.requestCalendarPermissions.mockResolvedValueOnce({ granted: false });
  await openAppointment(CONFIRMED);

  fireEvent.press(await screen.findByText('Add to calendar'));

  await waitFor(() => expect(readSharedFile().content).toContain('DTSTART:20260620T133000Z'));
});

test('shows an upcoming appointment on its bike', async () => {
  const { bike, changes } = buildShopGarage({ appointment: CONFIRMED });

  await renderApp({ changes, path: `/garage/${bike.id}` });

  expect(await screen.findByText('Daily · Ridge Road Moto')).toBeOnTheScreen();
});

test('offers the editor of a shop that has neither email nor phone', async () => {
  await openRequestForm({ shop: { email: '', phone: '' } });

  expect(screen.getByRole('button', { name: 'Edit shop' })).toBeOnTheScreen();
});

test('says that the shop of a draft was deleted', async () => {
  await openAppointment({ shopId: null });

  expect(await screen.findByText('This shop was deleted')).toBeOnTheScreen();
});

test('offers to log a past appointment instead of adding it to the calendar', async () => {
  await openAppointment({ ...CONFIRMED, scheduledAt: '2026-06-09T12:00:00.000Z' });

  expect(await screen.findByText('Log this service')).toBeOnTheScreen();
  expect(screen.queryByText('Add to calendar')).toBeNull();
});

test('does not offer to log an appointment twice', async () => {
  const { bike, shop, appointment, changes } = buildShopGarage({
    appointment: { ...CONFIRMED, scheduledAt: '2026-06-09T12:00:00.000Z' },
  });
  const serviceLogs = [buildServiceLog({ bikeId: bike.id, shopId: shop.id, date: '2026-06-11' })];

  await renderApp({ changes: { ...changes, serviceLogs }, path: `/appointment/${appointment.id}` });

  expect(await screen.findByText('See the logged service')).toBeOnTheScreen();
});
