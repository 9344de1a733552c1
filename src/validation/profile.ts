import type {TFunction} from 'i18next';
import {z} from 'zod';

import {
  createEmailField,
  createNewPasswordField,
  createPersonFields,
} from './fields';

export const RELATIONS = ['child', 'partner', 'other'] as const;

const MAX_ADDRESS_LENGTH = 120;

export function createPersonalDataSchema(t: TFunction) {
  const addressLine = z
    .string()
    .trim()
    .max(
      MAX_ADDRESS_LENGTH,
      t('common.validation.tooLong', {count: MAX_ADDRESS_LENGTH}),
    );

  return z.object({
    ...createPersonFields(t),
    phone: z
      .string()
      .trim()
      .regex(/^([0-9 +]{6,20})?$/, t('profile.personalData.phoneInvalid')),
    street: addressLine,
    postcode: z
      .string()
      .trim()
      .regex(/^(.{4,10})?$/, t('profile.personalData.postcodeInvalid')),
    town: addressLine,
  });
}

/** For an account that has only signed in by code, and so has no current password. */
export function createFirstPasswordSchema(t: TFunction) {
  return z.object({
    current_password: z.string(),
    new_password: createNewPasswordField(t),
  });
}

export function createPasswordChangeSchema(t: TFunction) {
  return createFirstPasswordSchema(t).extend({
    current_password: z
      .string()
      .min(1, t('common.validation.passwordRequired')),
  });
}

export function createDependantSchema(t: TFunction) {
  return z.object({...createPersonFields(t), relation: z.enum(RELATIONS)});
}

export function createInvitationSchema(t: TFunction) {
  return z.object({
    email: z
      .string()
      .trim()
      .min(1, t('common.validation.emailInvalid'))
      .pipe(createEmailField(t)),
  });
}

export function createInvitationCodeSchema(t: TFunction) {
  return z.object({
    code: z.string().regex(/^\d{6}$/, t('onboarding.code.incomplete')),
  });
}

export type PersonalDataValues = z.infer<
  ReturnType<typeof createPersonalDataSchema>
>;
