import { ai } from './ai';
import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { connections } from './connections';
import { goals } from './goals';
import { lists } from './lists';
import { memory } from './memory';
import { money } from './money';
import { onboarding } from './onboarding';
import { proposals } from './proposals';
import { reminders } from './reminders';
import { routines } from './routines';
import { settings } from './settings';
import { statements } from './statements';
import { sync } from './sync';
import { today } from './today';

export const id = {
  ai,
  auth,
  chat,
  common,
  connections,
  goals,
  lists,
  memory,
  money,
  onboarding,
  proposals,
  reminders,
  routines,
  settings,
  statements,
  sync,
  today,
};
