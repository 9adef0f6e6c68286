import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Text } from '@/design-system';

import { GroupedList } from './GroupedList';

jest.useFakeTimers();

test.each([
  [{ isVisible: true, height: 300 }, 300],
  [{ isVisible: false, height: 300 }, 0],
])('with the keyboard %j the list ends with %d points of padding', async (keyboard, expected) => {
  useKeyboardState.mockImplementation((selector) => selector(keyboard));

  await render(
    <GroupedList
      sections={[{ key: 'groceries', items: ['Milk'] }]}
      getItemKey={(item) => item}
      renderItem={(item) => <Text>{item}</Text>}
      footer={<Text>End</Text>}
    />,
  );

  expect(screen.getByText('End').parent).toHaveStyle({ paddingBottom: expected });
});
