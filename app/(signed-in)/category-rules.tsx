export { CategoryRulesScreen as default } from '@/features/money';
