import { buildDeposit, buildSavingsGoal } from '@/testing/moneyRecords';

import { listChoices } from './choices';
import { buildCreate, buildParsedMessage } from './testing/builders';

test('an edited amount carries over to the other choices', () => {
  const goals = [buildSavingsGoal({ name: 'Bali' }), buildSavingsGoal({ name: 'Laptop' })];
  const deposit = buildDeposit(goals[0], 50_000_00);
  const choices = goals.map(({ id }) =>
    buildCreate('savingsDeposit', { ...deposit, savingsGoalId: id }),
  );
  const edited = buildCreate('savingsDeposit', { ...deposit, amountMinor: 700 });
  const [card] = buildParsedMessage([edited], { choices }).parsedItem;

  const actual = listChoices(card).map(({ record }) => record);

  expect(actual).toMatchObject(goals.map(({ id }) => ({ savingsGoalId: id, amountMinor: 700 })));
});
