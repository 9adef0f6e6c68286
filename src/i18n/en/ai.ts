export const ai = {
  title: 'Your AI',
  step: {
    title: 'Choose your AI',
    message: 'It reads what you type in Chat. You can change this in Settings.',
    linkLater: 'Link it any time in Settings, under Connections.',
  },
  modes: {
    builtin: {
      label: 'Built-in',
      description:
        'Free and ready. It runs on the Beres server and sends your text to no AI company.',
    },
    ownKey: {
      label: 'Your own key',
      description:
        'Gemini, Claude or OpenRouter. That provider receives your messages and matching memory.',
    },
    connector: {
      label: 'Link an assistant',
      laterLabel: 'Link an assistant later',
      description:
        'Claude or ChatGPT reads your summary and proposes changes. Chat stays on the built-in model.',
    },
  },
  recipients: {
    gemini: 'Google receives each chat message and the memory entries that match it.',
    claude: 'Anthropic receives each chat message and the memory entries that match it.',
    openrouter:
      'OpenRouter and the company that runs its model receive each chat message and the memory entries that match it.',
  },
  key: {
    provider: 'Provider',
    label: 'API key',
    placeholder: 'Paste your {{providerName}} key',
    get: 'Get a key for {{providerName}}',
    openFailed: 'Couldn’t open a browser. Go to {{url}}',
    submit: 'Test and save',
    testing: 'Testing your key. This can take up to 25 seconds.',
    saved: 'Key saved',
  },
  savedKey: {
    title: 'Saved key',
    label: '{{providerName}} key ending in {{last4}}',
    storage:
      'Stored encrypted and never shown again. If it stops working, the built-in model takes over and Chat tells you why.',
    replace: 'Replace',
    remove: 'Remove',
    confirmTitle: 'Remove your {{providerName}} key?',
    confirmMessage: 'Beres deletes its copy, and the built-in model reads your messages.',
    confirm: 'Remove key',
    removed: 'Key removed',
    removeFailed: 'Couldn’t remove the key',
  },
  failures: {
    key_rejected: {
      title: 'Key rejected',
      message: 'Check that you copied the whole key and that it is for {{providerName}}.',
    },
    no_credit: {
      title: 'No credit on this key',
      message: 'Add credit or raise the limit in your {{providerName}} account, then try again.',
    },
    provider_unavailable: {
      title: '{{providerName}} isn’t answering',
      message: 'Your key couldn’t be tested. Try again in a few minutes.',
    },
    rate_limited: {
      title: 'Too many tries',
      message: 'Wait a while before you test a key again.',
    },
    offline: {
      title: 'No connection',
      message: 'Go online to test and save your key.',
    },
  },
} as const;
