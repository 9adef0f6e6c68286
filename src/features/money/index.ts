export { useCategoryLabel } from './categories';
export { BillRow } from './components/BillRow';
export { HeroAmount } from './components/HeroAmount';
export { ReceivableRow } from './components/ReceivableRow';
export { TransactionRow } from './components/TransactionRow';
export { BillForm } from './forms/BillForm';
export { ReceivableForm } from './forms/ReceivableForm';
export { RepaymentForm } from './forms/RepaymentForm';
export { SavingsDepositForm } from './forms/SavingsDepositForm';
export { SavingsGoalForm } from './forms/SavingsGoalForm';
export { TransactionForm } from './forms/TransactionForm';
export { BillScreen } from './screens/BillScreen';
export { CategoryRulesScreen } from './screens/CategoryRulesScreen';
export {
  BillEditorScreen,
  ReceivableEditorScreen,
  RepaymentEditorScreen,
  SavingsDepositEditorScreen,
  SavingsGoalEditorScreen,
} from './screens/editorScreens';
export { MoneyScreen } from './screens/MoneyScreen';
export { ReceivableScreen } from './screens/ReceivableScreen';
export { SavingsGoalScreen } from './screens/SavingsGoalScreen';
export { TransactionEditorScreen } from './screens/TransactionEditorScreen';
