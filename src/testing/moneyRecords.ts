import { buildRecord } from '@/testing/phone';

export function buildSavingsGoal(fields = {}) {
  return buildRecord({
    name: 'Umroh',
    targetMinor: 12_000_000_00,
    currency: 'IDR',
    deadline: null,
    ...fields,
  });
}

export function buildDeposit(goal, amountMinor) {
  return buildRecord({ savingsGoalId: goal.id, date: '2027-01-05', amountMinor });
}

export function buildBill(fields = {}) {
  return buildRecord({
    name: 'Kos',
    amountMinor: 1_500_000_00,
    currency: 'IDR',
    dueDay: 20,
    startMonth: '2027-01',
    ...fields,
  });
}

export function buildReceivable(fields = {}) {
  return buildRecord({
    personId: null,
    personName: 'Budi',
    purpose: '',
    amountMinor: 500_000_00,
    dueDate: null,
    settled: false,
    ...fields,
  });
}

export function buildTransaction(description, amountMinor, category, date = '2027-01-08') {
  const merchant = description.toLowerCase();
  return buildRecord({ statementId: null, date, description, amountMinor, category, merchant });
}
