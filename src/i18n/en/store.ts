export const store = {
  saveFailed: 'Couldn’t save. Free up some space on this device and try again.',
};
