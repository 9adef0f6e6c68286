import { fireEvent, render, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';

import { TestUiProvider } from '../testing/TestUiProvider';
import { ListRow } from './ListRow';
import { SwipeableRow } from './SwipeableRow';

test('a swipe action is an accessibility action of the row', async () => {
  const onTrigger = jest.fn();
  await render(
    <SwipeableRow leftAction={{ label: 'Done', icon: Check, tone: 'accent', onTrigger }}>
      <ListRow title="Water plants" onPress={jest.fn()} />
    </SwipeableRow>,
    { wrapper: TestUiProvider },
  );
  await fireEvent(screen.getByRole('button'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Done' },
  });
  expect(onTrigger).toHaveBeenCalledTimes(1);
});
