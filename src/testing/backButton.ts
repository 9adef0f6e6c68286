import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const listeners = new Set();

// BackHandler ignores its listeners on iOS, the platform of the screen tests.
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Calls the listeners as Android does: newest first, until one returns true. */
export async function pressBackButton() {
  await act(() => [...listeners].reverse().some((listener) => listener()));
}
