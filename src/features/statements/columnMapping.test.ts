import { assignColumnRole, findMissingRole, getColumnRole } from './columnMapping';

const MAPPING = {
  date: 0,
  description: [2],
  amount: 3,
  debit: null,
  credit: null,
  direction: null,
  balance: null,
};

test('each column has one role', () => {
  const roles = [0, 1, 2, 3].map((index) => getColumnRole(MAPPING, index));

  expect(roles).toEqual(['date', 'ignored', 'description', 'amount']);
});

test('assigning a role removes the column’s previous role', () => {
  expect(assignColumnRole(MAPPING, 3, 'balance')).toMatchObject({ amount: null, balance: 3 });
});

test('description columns stay in file order', () => {
  expect(assignColumnRole(MAPPING, 1, 'description').description).toEqual([1, 2]);
});

test('a debit column replaces the amount column and requires a credit column', () => {
  const mapping = assignColumnRole(MAPPING, 1, 'debit');

  expect(findMissingRole(mapping)).toBe('amount');
  expect(findMissingRole(assignColumnRole(mapping, 3, 'credit'))).toBeNull();
});
