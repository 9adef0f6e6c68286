export const reminders = {
  channels: {
    reminders: 'Tasks and appointments',
    money: 'Bills and money owed',
    summary: 'Morning summary',
    proposals: 'Proposals',
  },
  actions: { done: 'Done', snooze: 'Snooze 1 hour', paid: 'Mark as paid' },
  titles: {
    task: '{{name}}',
    appointment: '{{name}}',
    bill: 'Bill due: {{name}}',
    receivable: '{{name}} is due to pay you back',
  },
  proposalTitle: 'New proposal · {{name}}',
  summary: {
    title: 'Morning summary',
    empty: 'Nothing due today',
    more: '+{{omittedCount}} more',
    overdue: 'Overdue',
    appointments: 'Appointments',
    tasks: 'Tasks',
    bills: 'Bills',
    receivables: 'Owed to you',
    goals: 'Goals',
  },
  problems: {
    requestable: {
      title: 'Reminders are off',
      message: 'Allow notifications so that nothing slips.',
      action: 'Turn on reminders',
    },
    blocked: {
      title: 'Reminders are off',
      message: 'Allow notifications for Beres in your phone’s settings.',
      action: 'Open settings',
    },
    inexact: {
      title: 'Reminders may be late',
      message: 'Allow “Alarms & reminders” so that they arrive on the minute.',
      action: 'Allow exact timing',
    },
  },
  row: {
    title: 'Notifications',
    on: 'On',
    requestable: 'Off',
    blocked: 'Off',
    inexact: 'May be late',
  },
} as const;
