import type { ai as english } from '../en/ai';
import type { Translation } from '../translation';

export const ai: Translation<typeof english> = {};
