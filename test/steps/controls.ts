import { fireEvent, screen } from '@testing-library/react-native';

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function chooseOption(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function typeInField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressSwitch(name: string) {
  await fireEvent.press(await screen.findByRole('switch', { name }));
}

export async function toggleCheckbox(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Uses the accessibility action that stands for the swipe. */
export async function deleteRow(name: RegExp) {
  await fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}
