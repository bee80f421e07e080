import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

type Name = string | RegExp;

/** Waits for the control to be shown and enabled, then presses it. */
export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'checkbox' | 'link',
  name: Name,
) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function fillField(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseDropdownOption(label: string, optionLabel: string) {
  await fireEvent.press(await screen.findByLabelText(new RegExp(`^${label}(:|$)`)));
  await fireEvent.press((await screen.findAllByText(optionLabel)).at(-1));
}

async function answerPicker(mode: 'date' | 'time', value: string) {
  await fireEvent.changeText(await screen.findByTestId(`${mode}-picker`), value);
  if (Platform.OS === 'ios') await pressButton(/^(Next|Done)$/);
}

/** Opens a date, time or timestamp field and answers the platform's picker. */
export async function pickDateTime(
  label: string,
  { date, time }: { date?: string; time?: string },
) {
  await pressButton(new RegExp(`^${label}.*:`));
  if (date) await answerPicker('date', date);
  if (time) await answerPicker('time', time);
}
