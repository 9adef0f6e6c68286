export const connections = {
  title: 'Connections',
  enterCode: 'Enter code',
  copyFailed: 'Couldn’t copy. Press and hold the text to select it.',
  address: {
    title: 'Connector address',
    message: 'A linked assistant can read your day and suggest changes. You decide on each one.',
    copy: 'Copy address',
    copied: 'Address copied',
  },
  clients: {
    title: 'Linked assistants',
    emptyTitle: 'Nothing linked yet',
    emptyMessage: 'Follow the steps below.',
    active: 'Active',
    lastUsed: 'Last used: {{time}}',
    neverUsed: 'Not used yet',
  },
  revoke: {
    action: 'Revoke',
    label: 'Revoke {{name}}',
    title: 'Revoke {{name}}?',
    message: 'It loses access right away. You can link it again later.',
    done: '{{name}} no longer has access',
    failed: 'Not revoked. {{reason}}',
  },
  guide: {
    title: 'How to link',
    open: 'Open {{name}}',
    openFailed: 'Couldn’t open a browser.',
    enterCode: 'A Beres page shows a code. Tap Enter code here, then approve.',
    claude: {
      navigate: 'On claude.ai, open Customize, then Connectors, then Add custom connector.',
      paste: 'Name it Beres, paste the address and connect.',
      plans: 'Works on every Claude plan.',
    },
    chatGpt: {
      navigate: 'On chatgpt.com, open Plugins, then +, then Add custom MCP server.',
      paste: 'Name it Beres, paste the address and choose OAuth.',
      plans: 'Works on the web only, and not on every ChatGPT plan.',
    },
  },
  checkIn: {
    title: 'Morning check-in',
    plan: 'With a paid Claude plan',
    message: 'A summary, one idea and one proposal on Today, every morning.',
    instruction:
      'Link Claude, then paste this into a daily scheduled task and let it use Beres without asking.',
    prompt:
      'Do my morning check-in with Beres. Call get_summary, then call submit_checkin once, in English, with a short summary of my day, one useful idea and one proposal that acts on it. If today already has a check-in, stop.',
    copy: 'Copy prompt',
    copied: 'Prompt copied',
  },
  code: {
    title: 'Enter the code',
    message: 'It’s on the Beres page that opened when you connected from Claude or ChatGPT.',
    label: 'Linking code',
    hint: 'Eight letters. Never use a code sent to you.',
    invalid: 'That code is wrong or has expired. Check the page in your browser.',
  },
  approval: {
    title: 'Approve connection',
    question: 'Link {{name}} to Beres?',
    redirectHost: 'Access goes to {{host}}',
    scopesTitle: 'It will be able to',
    limits: 'It can’t see your memory or transactions, or change anything by itself.',
    warning: 'Approve only if you started this link yourself, just now.',
    loopbackTitle: 'This app runs on a computer',
    loopbackMessage: 'Beres can’t verify its name. Any program there could be asking.',
    approve: 'Approve',
    deny: 'Deny',
  },
  scopes: {
    summary: {
      title: 'Read your summary',
      message: 'Tasks, appointments, bills, money owed to you and goals that are due',
    },
    proposals: { title: 'Create proposals', message: 'Nothing changes until you approve one' },
  },
  outcomes: {
    approved: {
      title: '{{name}} is approved',
      message: 'Go back to your browser to finish linking.',
    },
    denied: { title: 'Request denied', message: '{{name}} got no access to your data.' },
    expired: {
      title: 'This request has expired',
      message: 'Connect again from {{name}} to get a new code.',
    },
  },
  enterNewCode: 'Enter a new code',
} as const;
