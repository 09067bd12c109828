export const createEventMock = jest.fn(async () => ({ id: 'event-1' }));

const calendar = { allowsModifications: true, isVisible: true, createEvent: createEventMock };

export const expoCalendarMock = {
  requestCalendarPermissions: jest.fn(async () => ({ granted: true })),
  getCalendars: async () => [{ allowsModifications: false, isVisible: true }, calendar],
  getDefaultCalendarSync: () => calendar,
};
