import { fireEvent, screen } from '@testing-library/react-native';

import { startPhone } from '@/testing/phone';
import { renderApp } from '@/testing/renderApp';

export async function openApp(url, records = {}) {
  const phone = await startPhone(records);
  await renderApp(phone, url);
  return phone;
}

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitField(label, text) {
  await fillField(label, text);
  await fireEvent(screen.getByLabelText(label), 'submitEditing');
}

export function listOpenItems(phone) {
  return phone.listRecords('item').filter((item) => item.status === 'open');
}
