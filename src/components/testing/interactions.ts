import { fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitField(label, text) {
  await fillField(label, text);
  await fireEvent(screen.getByLabelText(label), 'submitEditing');
}
