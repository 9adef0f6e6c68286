import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/components/testing/interactions';
import { buildRecord, startPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

const RINA = buildRecord({ kind: 'person', name: 'Rina', facts: 'Istri\nAlergi kacang' });
const PLATE = buildRecord({ kind: 'thing', name: 'Plat mobil', facts: 'B 1234 XY' });

async function openMemory(...memoryEntry) {
  const phone = await startPhone({ memoryEntry });
  await renderApp(phone, '/memory');
  return phone;
}

test('search matches facts, ignoring case', async () => {
  await openMemory(RINA, PLATE);

  await fireEvent.changeText(await screen.findByLabelText('Search memory'), 'KACANG');

  expect(screen.getByText('Rina')).toBeOnTheScreen();
  expect(screen.queryByText('Plat mobil')).toBeNull();
});

test('a new entry is saved with its kind and trimmed name', async () => {
  const phone = await openMemory();
  await pressButton('Add to memory');

  await fireEvent.press(await screen.findByRole('radio', { name: 'Thing' }));
  await fireEvent.changeText(screen.getByLabelText('Name'), ' Wifi ');
  await pressButton('Save');

  expect(phone.listRecords('memoryEntry')).toMatchObject([{ kind: 'thing', name: 'Wifi' }]);
});

test('edited facts show in the list', async () => {
  await openMemory(RINA);
  await pressButton(/Rina/);

  await fireEvent.changeText(await screen.findByLabelText('Facts'), 'Istri\nSuka kopi');
  await pressButton('Save');

  expect(await screen.findByText('Istri · Suka kopi')).toBeOnTheScreen();
});

test('facts over 1000 characters are refused', async () => {
  const phone = await openMemory(RINA);
  await pressButton(/Rina/);

  await fireEvent.changeText(await screen.findByLabelText('Facts'), 'a'.repeat(1001));
  await pressButton('Save');

  expect(await screen.findByText('Use at most 1000 characters')).toBeOnTheScreen();
  expect(phone.listRecords('memoryEntry')).toEqual([RINA]);
});

test('Undo restores a deleted entry', async () => {
  const phone = await openMemory(RINA);
  await pressButton(/Rina/);
  await pressButton('Delete');
  expect(phone.listRecords('memoryEntry')).toEqual([]);

  await pressButton('Undo');

  expect(phone.listRecords('memoryEntry')).toEqual([RINA]);
});
