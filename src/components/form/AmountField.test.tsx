import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { TestUiProvider } from '../testing/TestUiProvider';
import { useAppForm } from './useAppForm';

function AmountForm({ onChange }) {
  const form = useAppForm({ defaultValues: { amountMinor: null } });
  return (
    <form.AppField name="amountMinor" listeners={{ onChange: ({ value }) => onChange(value) }}>
      {(field) => <field.AmountField label="Amount" />}
    </form.AppField>
  );
}

async function typeAmount(text) {
  const onChange = jest.fn();
  await render(<AmountForm onChange={onChange} />, { wrapper: TestUiProvider });
  const input = screen.getByLabelText('Amount');
  await userEvent.type(input, text);
  return { input, onChange };
}

test('M3: typing 50.000 enters fifty thousand rupiah', async () => {
  const { onChange } = await typeAmount('50.000');
  expect(onChange).toHaveBeenLastCalledWith(5_000_000);
});

test.each([
  ['1250000', '1.250.000'],
  ['50,000', '50.000'],
  ['1500,05', '1.500,05'],
])('typing %s displays %s', async (text, expected) => {
  const { input } = await typeAmount(text);
  expect(input).toHaveDisplayValue(expected);
});

test('clearing the text sets the value to null', async () => {
  const { input, onChange } = await typeAmount('5');
  await fireEvent.changeText(input, '');
  expect(onChange).toHaveBeenLastCalledWith(null);
});
