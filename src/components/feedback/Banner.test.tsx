import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TestUiProvider } from '../testing/TestUiProvider';
import { Banner } from './Banner';

test.each([
  ['danger', [['Not saved. Try again.']]],
  ['info', []],
])('a banner with the tone %s announces %j', async (tone, expectedCalls) => {
  const announceText = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await render(<Banner tone={tone} title="Not saved" message="Try again." />, {
    wrapper: TestUiProvider,
  });

  expect(announceText.mock.calls).toEqual(expectedCalls);
});
