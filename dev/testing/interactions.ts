import {
  fireEvent,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';

/** Waits until the button exists and is enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(
    await screen.findByRole('button', {name, disabled: false}),
  );
}

/** Waits until the field exists, and replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  // userEvent would also blur the field, which fails if the text closes the screen.
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses a button of the sheet named `title`, whose screen may have one of the same name. */
export async function pressSheetButton(
  title: string,
  name: string,
): Promise<void> {
  const sheet = within(await screen.findByLabelText(title));
  await userEvent.press(
    await sheet.findByRole('button', {name, disabled: false}),
  );
}

/** Delivers two presses before the next render, as a busy JavaScript thread does. */
export async function pressButtonTwice(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', {name, disabled: false});
  fireEvent.press(button);
  fireEvent.press(button);
}
