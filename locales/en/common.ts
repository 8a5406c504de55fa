export const common = {
  appName: 'Tentlight',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  loading: 'Loading',
  retry: 'Try again',
  save: 'Save',
  chapterRef: '{{book}} {{chapter}}',
  minutes: '{{count}} min',
  megabytes: '{{size, number(maximumFractionDigits: 1)}}\u00A0MB',
  /** Indexed by `Date.getDay()`. */
  weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  weekdayInitials: ['S', 'M', 'T', 'W', 'T', 'F', 'S'],
  screens: {
    home: 'Home',
    library: 'Library',
    map: 'Map',
    treasures: 'Treasures',
    games: 'Games',
    leaderboard: 'Leaderboard',
    settings: 'Settings',
  },
  loadFailure: { title: 'This didn’t load', message: 'Nothing is lost. Try again, or close Tentlight and reopen it.' },
  writeFailure: {
    title: 'That couldn’t be saved',
    message: 'Everything from before is safe. Check that this device has free space, then try again.',
  },
  databaseUnavailable: {
    title: 'Tentlight couldn’t open your family’s data',
    message:
      'Nothing was erased. If Tentlight is open in another tab or window, close that one. Otherwise, check that this device has free space.',
  },
  databaseTooNew: {
    title: 'Tentlight needs an update',
    message: 'A newer version of Tentlight saved your family’s data. Nothing was erased. Update the app to open it.',
  },
  renderError: { title: 'Something went wrong', message: 'Your family’s reading is saved. Try again to carry on.' },
  notFound: { title: 'Lost in the wilderness', message: 'That page isn’t in Tentlight. Home is this way.' },
} as const;
