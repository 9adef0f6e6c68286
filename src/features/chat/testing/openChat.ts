import { screen } from '@testing-library/react-native';

import { openApp } from '@/testing/renderApp';

export async function openChat(records = {}) {
  const phone = await openApp('/', records);
  await screen.findByLabelText('Message');
  return phone;
}
