export const storage = {
  writeFailedTitle: 'Couldn’t save to this phone',
  writeFailedBody:
    'Free up some space, or your last change is gone when the app closes.',
} as const;
