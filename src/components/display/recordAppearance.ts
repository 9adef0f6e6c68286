import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coins from 'lucide-react-native/icons/coins';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Target from 'lucide-react-native/icons/target';
import Sprout from 'lucide-react-native/icons/sprout';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Tone } from '@/design-system';

/** The icon and tone of each kind of record. Its name is `common:recordKinds.<kind>`. */
export const RECORD_APPEARANCE = {
  task: { icon: CircleCheck, tone: 'accent' },
  grocery: { icon: ShoppingBasket, tone: 'warning' },
  appointment: { icon: CalendarClock, tone: 'info' },
  goal: { icon: Target, tone: 'violet' },
  savingsGoal: { icon: Sprout, tone: 'accent' },
  savingsDeposit: { icon: Coins, tone: 'accent' },
  bill: { icon: ReceiptText, tone: 'warning' },
  billPayment: { icon: ReceiptText, tone: 'accent' },
  receivable: { icon: HandCoins, tone: 'info' },
  repayment: { icon: HandCoins, tone: 'accent' },
  transaction: { icon: Wallet, tone: 'danger' },
  memoryEntry: { icon: Bookmark, tone: 'violet' },
  routine: { icon: CalendarSync, tone: 'info' },
} as const satisfies Record<string, { icon: LucideIcon; tone: Tone }>;

export type RecordKind = keyof typeof RECORD_APPEARANCE;
