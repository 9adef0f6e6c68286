import type { routines as english } from '../en/routines';
import type { Translation } from '../translation';

export const routines: Translation<typeof english> = {};
