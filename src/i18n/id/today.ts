import type { today as english } from '../en/today';
import type { Translation } from '../translation';

export const today: Translation<typeof english> = {};
