import { fireEvent, screen, waitFor } from '@testing-library/react-native';

// What a person does with a screen. Each step waits for its control to appear.

export { screen, waitFor };

type Name = string | RegExp;

export async function tap(name: Name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Both taps arrive before the screen is drawn again, as on a busy phone. */
export async function doubleTap(name: Name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
}

/** The bottom tabs are buttons on iOS, and tabs on Android. */
export async function openTab(title: string) {
  await tap(new RegExp(`^${title}(, tab|$)`), /button|tab/);
}

export async function type(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function text(shown: Name) {
  return screen.findByText(shown);
}

/** Finds something by what a screen reader says for it. */
export function spoken(label: Name) {
  return screen.findByLabelText(label);
}

export async function signIn({ email, username, password }) {
  await type('Email or username', email ?? username);
  await type('Password', password);
  await tap('Sign in');
}
