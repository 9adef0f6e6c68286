import { render, screen } from '@testing-library/react-native';

import { pressButton } from '../testing/interactions';
import { TestUiProvider } from '../testing/TestUiProvider';
import { Amount, AmountMaskButton } from './Amount';

test('the eye button masks the digits of an amount', async () => {
  await render(
    <>
      <Amount amountMinor={2_500_000} />
      <AmountMaskButton />
    </>,
    { wrapper: TestUiProvider },
  );
  const amount = screen.getByText('Rp25.000');
  await pressButton('Hide amounts');
  expect(amount).toHaveTextContent('Rp••••••');
});
