import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { pressButton } from '../testing/interactions';
import { TestUiProvider } from '../testing/TestUiProvider';
import { useToast } from './Toast';

jest.useFakeTimers();

async function showUndoToast(providerProps = {}) {
  const onUndo = jest.fn();
  const wrapper = (props) => <TestUiProvider {...props} {...providerProps} />;
  const { result } = await renderHook(useToast, { wrapper });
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

test('a tap closes the toast without calling onUndo', async () => {
  const onUndo = await showUndoToast();
  await fireEvent.press(screen.getByText('Task deleted'));
  expect(screen.queryByText('Task deleted')).toBeNull();
  expect(onUndo).not.toHaveBeenCalled();
});

test('with a screen reader the timeout is 30 seconds', async () => {
  await showUndoToast({ isScreenReaderEnabled: true });
  await act(() => jest.advanceTimersByTime(29_000));
  expect(screen.getByText('Task deleted')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByText('Task deleted')).toBeNull();
});
