import type {TFunction} from 'i18next';
import {z} from 'zod';

import {getDeviceDate} from '../formatters/calendarDates';

const MAX_NAME_LENGTH = 60;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

function createNameField(t: TFunction, requiredMessage: string) {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(
      MAX_NAME_LENGTH,
      t('common.validation.tooLong', {count: MAX_NAME_LENGTH}),
    );
}

/** The fields that describe a person, to spread into `z.object`. */
export function createPersonFields(t: TFunction) {
  return {
    first_name: createNameField(t, t('common.validation.firstNameRequired')),
    last_name: createNameField(t, t('common.validation.lastNameRequired')),
    date_of_birth: z
      .string()
      .min(1, t('common.validation.dateOfBirthRequired'))
      .refine(
        date => date <= getDeviceDate(),
        t('common.validation.dateOfBirthInFuture'),
      ),
  };
}

export function createEmailField(t: TFunction) {
  // z.email() rejects domains with umlauts, which the server accepts.
  return z
    .string()
    .trim()
    .min(1, t('common.validation.emailRequired'))
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, t('common.validation.emailInvalid'));
}

export function createNewPasswordField(t: TFunction) {
  return z
    .string()
    .min(
      MIN_PASSWORD_LENGTH,
      t('common.validation.passwordTooShort', {count: MIN_PASSWORD_LENGTH}),
    )
    .max(
      MAX_PASSWORD_LENGTH,
      t('common.validation.tooLong', {count: MAX_PASSWORD_LENGTH}),
    );
}
