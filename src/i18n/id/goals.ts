import type { goals as english } from '../en/goals';
import type { Translation } from '../translation';

export const goals: Translation<typeof english> = {};
