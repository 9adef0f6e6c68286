export const auth = {
  headline: 'One message.\nAll sorted.',
  tagline: 'Tasks, plans and money, typed the way you talk: Indonesian, English or both.',
  example: {
    message: 'beli susu, call dentist tomorrow 10am, makan siang 45rb',
    grocery: { title: 'Susu', value: 'Groceries' },
    appointment: { title: 'Call dentist', value: 'Tomorrow, 10:00' },
    transaction: { title: 'Makan siang', value: 'Rp45.000' },
  },
  privacy: 'Privacy',
  email: 'Email',
  emailPlaceholder: 'name@example.com',
  emailHint: 'We’ll email you a code. No password needed.',
  sendCode: 'Send code',
  codeTitle: 'Check your email',
  codeMessage: 'Enter the 6-digit code we sent to {{email}}. It works for 10 minutes.',
  code: 'Sign-in code',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  failures: {
    code_invalid: 'That code isn’t right. Check it and try again.',
    code_expired: 'That code no longer works. Ask for a new one.',
    mail_failed: 'We couldn’t send the email. Check the address and try again.',
  },
  signedOut: {
    unauthorized: 'You were signed out. Sign in again to pick up where you left off.',
    account_deleted: 'Your account was deleted.',
  },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Reminders stop on this phone. Your data stays in your account.',
  signOutUnsynced_one:
    '{{count}} change hasn’t synced yet and will be lost. Go online first to keep it.',
  signOutUnsynced_other:
    '{{count}} changes haven’t synced yet and will be lost. Go online first to keep them.',
} as const;
