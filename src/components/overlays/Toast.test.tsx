import { act, renderHook, screen } from '@testing-library/react-native';

import { pressButton } from '../testing/pressButton';
import { TestUiProvider } from '../testing/TestUiProvider';
import { useToast } from './Toast';

jest.useFakeTimers();

async function showUndoToast() {
  const onUndo = jest.fn();
  const { result } = await renderHook(useToast, { wrapper: TestUiProvider });
  await act(() => result.current.showToast({ message: 'Task deleted', onUndo }));
  expect(screen.getByText('Task deleted')).toBeOnTheScreen();
  return onUndo;
}

test('Undo calls onUndo and closes the toast', async () => {
  const onUndo = await showUndoToast();
  await pressButton('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Task deleted')).toBeNull();
});

test('the timeout closes the toast without calling onUndo', async () => {
  const onUndo = await showUndoToast();
  await act(() => jest.advanceTimersByTime(7000));
  expect(screen.queryByText('Task deleted')).toBeNull();
  expect(onUndo).not.toHaveBeenCalled();
});
