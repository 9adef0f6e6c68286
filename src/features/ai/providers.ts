import type { AiProvider } from '@/generated/api';

/** `keysUrl` is the page on which a user creates a key. */
export const PROVIDERS: Record<AiProvider, { name: string; keysUrl: string }> = {
  gemini: { name: 'Gemini', keysUrl: 'https://aistudio.google.com/apikey' },
  claude: { name: 'Claude', keysUrl: 'https://platform.claude.com/settings/keys' },
  openrouter: { name: 'OpenRouter', keysUrl: 'https://openrouter.ai/settings/keys' },
};
