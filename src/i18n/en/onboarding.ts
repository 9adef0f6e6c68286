export const onboarding = {
  skip: 'Not now',
  summaryTime: {
    title: 'When does your day start?',
    message: 'Each morning you get one summary of your tasks, appointments and bills.',
    label: 'Summary time',
    example: 'Appointments: Dentist · 10:00\nBills: Electricity',
  },
  notifications: {
    title: 'Get reminded on time',
    message: 'Your reminders and morning summary arrive as notifications, even offline. Never ads.',
    example: 'Pick up the laundry',
    allow: 'Turn on reminders',
  },
  exactAlarms: {
    title: 'Right on the minute',
    message:
      'Android can hold a reminder back for up to an hour. Switch on “Alarms & reminders” on the next screen, then come back.',
    allow: 'Allow exact timing',
  },
} as const;
