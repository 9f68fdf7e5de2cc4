import { screen } from '@testing-library/react-native';

/** Presses the named buttons in order, each as soon as it is enabled. */
export async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(await screen.findByRole('button', { name, disabled: false }));
  }
}
