import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '@/components/testing/interactions';
import { createBillPayment } from '@/domain/bills';
import { buildBill, buildDeposit, buildReceivable, buildSavingsGoal } from '@/testing/moneyRecords';
import { buildRecord, NOW, startPhone, TestPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

async function openOffline(url, records = {}) {
  const phone = await startPhone(records);
  phone.network.setOnline(false);
  await renderApp(phone, url);
  return phone;
}

async function submitAmount(buttonName, amount) {
  await pressButton(buttonName);
  await fillField('Amount', amount);
  await pressButton('Save');
}

describe('savings', () => {
  test('M3: a target typed as 50.000 is Rp50.000', async () => {
    await openOffline('/money');
    await screen.findByText('Save for something');
    await pressButton('Add savings goal');
    await fillField('Name', 'Sepeda');
    await fillField('Target', '50.000');

    await pressButton('Save');

    expect(await screen.findByText('Rp0 of Rp50.000')).toBeOnTheScreen();
  });

  test('M4: deposits from two offline devices both count', async () => {
    const goal = buildSavingsGoal();
    const phone = await openOffline(`/savings/${goal.id}`, { savingsGoal: [goal] });
    const otherPhone = await new TestPhone(phone.server).signIn();
    otherPhone.network.setOnline(false);
    otherPhone.account.writer.saveRecord('savingsDeposit', buildDeposit(goal, 200_000_00));
    await submitAmount('Deposit', '100000');

    await act(async () => {
      for (const device of [otherPhone, phone]) {
        device.network.setOnline(true);
        await device.account.sync.synchronize();
      }
    });

    expect(await screen.findByText('Rp300.000')).toBeOnTheScreen();
  });

  test('a deadline shows the monthly amount needed', async () => {
    const goal = buildSavingsGoal({ deadline: '2027-06-11' });
    await openOffline('/money', {
      savingsGoal: [goal],
      savingsDeposit: [buildDeposit(goal, 2_000_000_00)],
    });

    expect(await screen.findByText('Rp2.000.000/month')).toBeOnTheScreen();
  });

  test('a withdrawal reduces the saved amount', async () => {
    const goal = buildSavingsGoal();
    await openOffline(`/savings/${goal.id}`, {
      savingsGoal: [goal],
      savingsDeposit: [buildDeposit(goal, 500_000_00)],
    });

    await submitAmount('Withdraw', '120000');

    expect(await screen.findByText('Rp380.000')).toBeOnTheScreen();
  });

  test('a withdrawal above the saved amount is refused', async () => {
    const goal = buildSavingsGoal();
    await openOffline(`/savings/${goal.id}`, {
      savingsGoal: [goal],
      savingsDeposit: [buildDeposit(goal, 500_000_00)],
    });

    await submitAmount('Withdraw', '500001');

    expect(await screen.findByText('That’s more than the Rp500.000 saved')).toBeOnTheScreen();
  });

  test('deleting a goal returns to the tab, and Undo restores it with its deposits', async () => {
    const goal = buildSavingsGoal();
    await openOffline('/money', {
      savingsGoal: [goal],
      savingsDeposit: [buildDeposit(goal, 3_000_000_00)],
    });
    await pressButton(/Umroh/);
    await pressButton('Edit');

    await pressButton('Delete');
    expect(await screen.findByText('Save for something')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(await screen.findByText('25%')).toBeOnTheScreen();
  });

  test('the eye button masks every amount', async () => {
    const goal = buildSavingsGoal({ deadline: '2027-06-11' });
    await openOffline('/money', { savingsGoal: [goal] });

    await pressButton('Hide amounts');

    expect(screen.getByText('Umroh')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Rp\d/)).toEqual([]);
  });
});

describe('bills', () => {
  function openBillsOn(date, records) {
    jest.setSystemTime(new Date(`${date}T10:00:00+07:00`));
    return openOffline('/money?segment=bills', records);
  }

  test('M1: a bill due on the 31st is overdue on 1 February', async () => {
    await openBillsOn('2027-02-01', { bill: [buildBill({ dueDay: 31 })] });

    expect(await screen.findByText('1 day overdue')).toBeOnTheScreen();
  });

  test('M1: on 28 February, January is overdue and February is due', async () => {
    await openBillsOn('2027-02-28', { bill: [buildBill({ dueDay: 31 })] });

    expect(await screen.findByText('28 days overdue')).toBeOnTheScreen();
    expect(screen.getByText('Due today')).toBeOnTheScreen();
    expect(screen.getByText('Rp3.000.000')).toBeOnTheScreen();
  });

  test('M2: paying on 30 January a bill due on the 1st marks February', async () => {
    const bill = buildBill({ dueDay: 1 });
    const phone = await openBillsOn('2027-01-30', {
      bill: [bill],
      billPayment: [createBillPayment(bill.id, '2027-01', NOW)],
    });
    expect(await screen.findByText('Due in 2 days')).toBeOnTheScreen();

    await pressControl('checkbox', 'Kos paid for February 2027');

    expect(phone.listRecords('billPayment').map(({ month }) => month)).toEqual([
      '2027-01',
      '2027-02',
    ]);
  });

  test('a month can be paid again after Undo', async () => {
    const phone = await openBillsOn('2027-01-11', { bill: [buildBill()] });
    await pressControl('checkbox', /Kos/);
    await pressButton('Undo');
    expect(phone.listRecords('billPayment')).toEqual([]);

    await pressControl('checkbox', /Kos/);

    expect(await screen.findByText('1 of 1 paid')).toBeOnTheScreen();
  });

  test('a new bill whose due day has passed starts next month', async () => {
    await openBillsOn('2027-01-11', {});
    await pressButton('Add bill');
    await fillField('Name', 'Listrik');
    await fillField('Amount', '400000');
    await pressButton(/^Due day/);
    await pressControl('radio', 'Due day 5');

    await pressButton('Save');

    expect(await screen.findByText('Due in 25 days')).toBeOnTheScreen();
  });
});

describe('receivables', () => {
  test('a person’s receivables have one total', async () => {
    const receivable = [
      buildReceivable(),
      buildReceivable({ personName: 'budi', amountMinor: 250_000_00 }),
      buildReceivable({ personName: 'Sari', amountMinor: 100_000_00 }),
    ];
    await openOffline('/money?segment=receivables', { receivable });

    expect(await screen.findByText('Rp750.000')).toBeOnTheScreen();
    expect(screen.getByText('2 people')).toBeOnTheScreen();
  });

  test('the settled toggle clears the amount owed', async () => {
    await openOffline('/money?segment=receivables', { receivable: [buildReceivable()] });

    await pressControl('checkbox', 'Budi settled');

    expect(await screen.findByText('Everyone has paid you back')).toBeOnTheScreen();
  });

  test.each([
    ['a partial repayment reduces the balance', '200000', 'Rp300.000'],
    ['a full repayment settles the receivable', '500000', 'Repaid in full'],
    [
      'a repayment above the balance is refused',
      '600000',
      'That’s more than the Rp500.000 still owed',
    ],
  ])('%s', async (_name, amount, expectedText) => {
    const receivable = buildReceivable();
    await openOffline(`/receivable/${receivable.id}`, { receivable: [receivable] });

    await submitAmount('Record repayment', amount);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('choosing a remembered person links the receivable', async () => {
    const person = buildRecord({ kind: 'person', name: 'Rina', facts: 'Sister' });
    const phone = await openOffline('/money?segment=receivables', { memoryEntry: [person] });
    await pressButton('Add receivable');

    await submitAmount('Rina', '75000');

    expect(phone.listRecords('receivable')).toMatchObject([
      { personId: person.id, personName: 'Rina' },
    ]);
  });
});
