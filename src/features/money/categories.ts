import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import CarFront from 'lucide-react-native/icons/car-front';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Percent from 'lucide-react-native/icons/percent';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scissors from 'lucide-react-native/icons/scissors';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Tone } from '@/design-system';
import type { Category, Transaction } from '@/generated/api';
import { useTranslation } from '@/i18n';

export const CATEGORY_APPEARANCE: Record<Category, { icon: LucideIcon; tone: Tone }> = {
  food: { icon: Utensils, tone: 'warning' },
  groceries: { icon: ShoppingBasket, tone: 'accent' },
  transport: { icon: CarFront, tone: 'info' },
  shopping: { icon: ShoppingBag, tone: 'violet' },
  bills: { icon: ReceiptText, tone: 'warning' },
  housing: { icon: House, tone: 'info' },
  health: { icon: HeartPulse, tone: 'danger' },
  education: { icon: GraduationCap, tone: 'info' },
  entertainment: { icon: Clapperboard, tone: 'violet' },
  travel: { icon: Plane, tone: 'info' },
  giving: { icon: HandHeart, tone: 'danger' },
  personalCare: { icon: Scissors, tone: 'violet' },
  fees: { icon: Percent, tone: 'neutral' },
  cash: { icon: Banknote, tone: 'neutral' },
  income: { icon: ArrowDownLeft, tone: 'accent' },
  transfer: { icon: ArrowLeftRight, tone: 'neutral' },
  other: { icon: Shapes, tone: 'neutral' },
};

export function useCategoryLabel(): (category: Category) => string {
  const { t } = useTranslation('money');
  return (category) => t(`categories.${category}`);
}

/** Returns the category to show, also before the server has assigned one. */
export function getDisplayCategory({
  category,
  amountMinor,
}: Pick<Transaction, 'category' | 'amountMinor'>): Category {
  return category ?? (amountMinor > 0 ? 'income' : 'other');
}
