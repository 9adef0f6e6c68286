import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { z } from 'zod';

import { useAppForm } from '../form/useAppForm';
import { pressButton } from '../testing/interactions';
import { TestUiProvider } from '../testing/TestUiProvider';
import { FormScreen } from './FormScreen';

function TaskForm({ onSubmit }) {
  const form = useAppForm({
    defaultValues: { title: '' },
    validators: { onChange: z.object({ title: z.string().trim().min(1).max(20) }) },
    onSubmit: ({ value }) => onSubmit(value),
  });
  return (
    <FormScreen form={form} title="New task">
      <form.AppField name="title">{(field) => <field.TextField label="Title" />}</form.AppField>
    </FormScreen>
  );
}

async function openForm(title, onSubmit = jest.fn()) {
  await renderRouter({
    _layout: () => (
      <TestUiProvider>
        <Stack />
      </TestUiProvider>
    ),
    index: () => null,
    form: () => <TaskForm onSubmit={onSubmit} />,
  });
  await act(() => router.push('/form'));
  await fireEvent.changeText(await screen.findByLabelText('Title'), title);
  return onSubmit;
}

test('an unchanged form closes without a confirmation', async () => {
  await openForm('');
  await pressButton('Close');
  expect(screen.queryByText('New task')).toBeNull();
});

test('Keep editing cancels a back navigation and retains the input', async () => {
  await openForm('Water plants');
  await act(() => router.back());
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water plants');
});

test('Discard closes a changed form without saving', async () => {
  const onSubmit = await openForm('Water plants');
  await pressButton('Close');
  await pressButton('Discard');
  expect(screen.queryByText('New task')).toBeNull();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('Save submits the values and closes without a confirmation', async () => {
  const onSubmit = await openForm('Water plants');
  await pressButton('Save');
  expect(onSubmit).toHaveBeenCalledWith({ title: 'Water plants' });
  expect(screen.queryByText(/New task|Discard changes/)).toBeNull();
});

test.each([
  [' ', 'Fill this in'],
  ['x'.repeat(21), 'Use at most 20 characters'],
])('the title "%s" is rejected with "%s"', async (title, expected) => {
  const onSubmit = await openForm(title);
  await pressButton('Save');
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a failed save shows an error and retains the input', async () => {
  await openForm('Water plants', jest.fn().mockRejectedValue(new Error('storage is full')));
  await pressButton('Save');
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Water plants');
});

test('the footer reports a rejected submit until the field is valid', async () => {
  await openForm(' ');
  await pressButton('Save');
  expect(await screen.findByText('Check the marked fields.')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Water plants');
  expect(screen.queryByText('Check the marked fields.')).toBeNull();
});
