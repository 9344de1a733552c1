import type {TFunction} from 'i18next';
import {z} from 'zod';

import {
  createEmailField,
  createNewPasswordField,
  createPersonFields,
} from './fields';

export function createSignInSchema(t: TFunction) {
  return z.object({
    email: createEmailField(t),
    password: z.string().min(1, t('common.validation.passwordRequired')),
  });
}

export function createPersonSchema(t: TFunction) {
  return z.object(createPersonFields(t));
}

export function createRegistrationSchema(t: TFunction) {
  return createPersonSchema(t).extend({
    email: createEmailField(t),
    password: createNewPasswordField(t),
  });
}

export function createNewPasswordSchema(t: TFunction) {
  return z.object({password: createNewPasswordField(t)});
}

export function createApplicationSchema(t: TFunction) {
  return z.object({
    plan_id: z.string().min(1, t('onboarding.application.planRequired')),
    section_ids: z.array(z.string()),
  });
}

export type SignInValues = z.infer<ReturnType<typeof createSignInSchema>>;
export type PersonValues = z.infer<ReturnType<typeof createPersonSchema>>;
export type RegistrationValues = z.infer<
  ReturnType<typeof createRegistrationSchema>
>;
