import { buildCalendarFile } from './calendarFile';

const EVENT = {
  uid: 'appointment-1',
  title: 'Service',
  location: 'Ridge Road Moto',
  notes: '',
  startDate: new Date('2026-06-20T13:30:00Z'),
  endDate: new Date('2026-06-20T14:30:00Z'),
};

function buildLines(overrides = {}) {
  return buildCalendarFile({ ...EVENT, ...overrides })
    .replace(/\r\n[ \t]/g, '')
    .split(/\r\n|\r|\n/);
}

test('writes the times in UTC', () => {
  expect(buildLines()).toEqual(
    expect.arrayContaining(['DTSTART:20260620T133000Z', 'DTEND:20260620T143000Z']),
  );
});

test.each([
  ['title', 'SUMMARY'],
  ['location', 'LOCATION'],
  ['notes', 'DESCRIPTION'],
])('keeps markup, quotes, line breaks and emoji in %s as text', (field, property) => {
  const lines = buildLines({ [field]: '<script>"a", b;\nEND:VEVENT\rX 🏍️' });

  expect(lines).toContain(`${property}:<script>"a"\\, b\\;\\nEND:VEVENT\\nX 🏍️`);
});

test('works without a global crypto, as on Hermes', () => {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, 'crypto');
  delete globalThis.crypto;
  try {
    expect(buildLines()).toContain('UID:appointment-1');
  } finally {
    if (descriptor) Object.defineProperty(globalThis, 'crypto', descriptor);
  }
});
