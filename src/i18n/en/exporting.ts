export const exporting = {
  fileName: '{{bikeName}} history {{date}}',
  privateNotes: {
    title: 'Include your private notes?',
    message:
      'Keep them for a backup, or leave them out if the file is for someone else. Costs and places are always in it.',
    include: 'Include notes',
    leaveOut: 'Leave them out',
  },
  failure: {
    title: "The file couldn't be made",
    message: 'Check that this device has free space, then try again.',
  },
} as const;
