import {screen, userEvent, within} from '@testing-library/react-native';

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
