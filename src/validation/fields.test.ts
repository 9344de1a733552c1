import {i18n} from '../translations/i18n';
import {
  createEmailField,
  createNewPasswordField,
  createPersonFields,
} from './fields';

const {first_name: nameField, date_of_birth: dateOfBirthField} =
  createPersonFields(i18n.t);

function getMessage(field, value) {
  return field.safeParse(value).error?.issues[0].message;
}

test.each([
  ['李', undefined],
  ['a'.repeat(60), undefined],
  ['𠮷'.repeat(60), undefined],
  ['a'.repeat(61), 'Use at most 60 characters.'],
  ['  ', 'Enter a first name.'],
])('name "%s" gives message=%s', (name, expected) => {
  expect(getMessage(nameField, name)).toBe(expected);
});

test.each([
  [' Anna@Example.org ', undefined],
  ['vorstand@grün.example.org', undefined],
  ['anna@example', 'Enter an address like name@example.org.'],
  ['', 'Enter your e-mail address.'],
])('e-mail "%s" gives message=%s', (email, expected) => {
  expect(getMessage(createEmailField(i18n.t), email)).toBe(expected);
});

test.each([
  [7, 'Use at least 8 characters.'],
  [8, undefined],
  [128, undefined],
  [129, 'Use at most 128 characters.'],
])('a password of length=%d gives message=%s', (length, expected) => {
  expect(getMessage(createNewPasswordField(i18n.t), 'x'.repeat(length))).toBe(
    expected,
  );
});

describe('at 00:15 on 15 May 2027', () => {
  beforeEach(() => jest.useFakeTimers({now: new Date(2027, 4, 15, 0, 15)}));
  afterEach(() => jest.useRealTimers());

  test.each([
    ['2027-05-15', undefined],
    ['2027-05-16', 'The date of birth can’t be in the future.'],
  ])('date of birth %s gives message=%s', (date, expected) => {
    expect(getMessage(dateOfBirthField, date)).toBe(expected);
  });
});
