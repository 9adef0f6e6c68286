import type { memory as english } from '../en/memory';
import type { Translation } from '../translation';

export const memory: Translation<typeof english> = {};
