import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';

import {createInMemoryAdapters} from '../../dev/adapters/memory/createInMemoryAdapters';
import {AdaptersProvider} from '../adapters/AdaptersContext';
import '../translations/i18n';
import {Button} from './Button';
import {CodeField} from './CodeField';
import {DateField} from './DateField';
import {SearchField} from './SearchField';
import {SwitchRow} from './SwitchRow';
import {TextField} from './TextField';

test('Button ignores presses while it is loading', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', {name: 'Save', busy: true}));

  expect(onPress).not.toHaveBeenCalled();
});

test('TextField reveals a password on request', async () => {
  render(<TextField label="Password" secureTextEntry />);

  await userEvent.press(screen.getByRole('button', {name: 'Show password'}));

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('TextField shows its error in place of its hint', () => {
  render(<TextField label="Phone" hint="Optional" error="Too short" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
  expect(screen.queryByText('Optional')).not.toBeOnTheScreen();
});

test('SearchField clears its text', async () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Club" value="Ten" onChangeText={onChangeText} />);

  await userEvent.press(screen.getByRole('button', {name: 'Clear search'}));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('CodeField keeps only digits', () => {
  const onChangeText = jest.fn();
  render(<CodeField label="Code" value="" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Code'), '12 3a');

  expect(onChangeText).toHaveBeenCalledWith('123');
});

test('SwitchRow reports the opposite value', async () => {
  const onValueChange = jest.fn();
  render(<SwitchRow title="News" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', {checked: true}));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('DateField reports the date of its picker', async () => {
  const onChange = jest.fn();
  render(
    <AdaptersProvider adapters={createInMemoryAdapters()}>
      <DateField label="Date of birth" value="" onChange={onChange} />
    </AdaptersProvider>,
  );

  await userEvent.press(screen.getByRole('button', {name: 'Choose a date'}));
  fireEvent.changeText(screen.getByTestId('date-picker'), '2008-02-29');

  expect(onChange).toHaveBeenCalledWith('2008-02-29');
});
