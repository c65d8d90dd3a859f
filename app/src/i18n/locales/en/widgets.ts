export const widgets = {
  widgets: {
    today: {
      name: 'Today',
      about: 'See what is left, and mark it with a tap.',
      tally: '{{done, number}} of {{due, number}}',
      freeDay: 'Nothing is due today',
      freeDayBody: 'Enjoy the day off.',
    },
    month: { name: 'Month', about: 'This month’s rings, with a slice for every day.' },
    year: { name: 'Year', about: 'Your year, with a square for every day.' },
    streak: { name: 'Streak', about: 'Your longest running streak.' },
    crew: {
      name: 'Crew',
      about: 'Who showed up today, and their photos.',
      showedUp_one: '{{count, number}} of {{members, number}} showed up',
      showedUp_other: '{{count, number}} of {{members, number}} showed up',
      photo: 'Photo by {{name}}',
      newPhoto: 'New photo by {{name}}',
      join: 'Join a crew',
    },
    outOfDate: 'Open the app to bring this up to date.',
    open: 'Open',
    getPro: 'Get Pro',
  },
} as const;
