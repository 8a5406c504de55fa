export const tv = {
  mode: 'TV mode',
  showing: 'Showing on the TV',
  idle: { welcome: 'Welcome', message: 'Gather round. There is a part for everyone.' },
  concealed: {
    message: 'A grown-up reads this part.',
    reveal: 'Show the words',
    warning: 'Anyone watching this screen, or a TV that mirrors it, will see them.',
  },
  help: {
    title: 'Show it on a TV',
    summary: 'By cable, AirPlay or Cast',
    intro: 'The TV shows the script and the picture. This device keeps Next and Back.',
    connected: 'A TV is connected',
    openDisplay: 'Open the TV window',
    openDisplayHint: 'Drag the new window to your TV and make it full screen.',
    apple: {
      title: 'iPad or iPhone',
      steps: 'Open Control Center, tap Screen Mirroring and choose your TV. Both need to be on the same Wi-Fi.',
    },
    android: {
      title: 'Android',
      steps: 'Swipe down for Quick Settings, tap Screen Cast or Smart View and choose your TV.',
    },
    cable: { title: 'With a cable', steps: 'Plug in an HDMI adapter and choose that input on the TV.' },
    mirroring: 'If the TV only copies this screen, turn on TV mode for large words beside the picture.',
  },
} as const;
