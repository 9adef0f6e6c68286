import { groupBalancesByPerson, listOpenReceivables } from './receivables';

test('balances are totalled by person, ignoring letter case, largest first', () => {
  const receivables = [
    { id: '1', personName: 'Sari', amountMinor: 500 },
    { id: '2', personName: 'Budi', amountMinor: 400 },
    { id: '3', personName: 'budi ', amountMinor: 300 },
  ];
  const balances = listOpenReceivables(receivables, [{ receivableId: '2', amountMinor: 100 }]);
  expect(groupBalancesByPerson(balances)).toMatchObject([
    { personName: 'Budi', balanceMinor: 600 },
    { personName: 'Sari', balanceMinor: 500 },
  ]);
});
