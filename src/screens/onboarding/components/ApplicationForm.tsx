import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FieldError} from '../../../components/Field';
import {SubmitButton} from '../../../components/SubmitButton';
import {Text} from '../../../components/Text';
import {useFormSubmit} from '../../../hooks/app/useFormSubmit';
import {useSendApplication} from '../../../hooks/onboarding/useSendApplication';
import {createApplicationSchema} from '../../../validation/onboarding';
import {PlanOptions} from './PlanOptions';
import {SectionOptions} from './SectionOptions';

export function ApplicationForm({onSent}: {onSent?: () => void}) {
  const {t} = useTranslation();
  const sendApplication = useSendApplication();
  const form = useForm({
    resolver: zodResolver(createApplicationSchema(t)),
    defaultValues: {plan_id: '', section_ids: []},
  });
  const plan = useController({control: form.control, name: 'plan_id'});
  const sections = useController({control: form.control, name: 'section_ids'});
  const {submitForm, formError} = useFormSubmit(form, sendApplication, {
    onSuccess: onSent,
  });

  const planError = plan.fieldState.error?.message;
  return (
    <>
      <SectionOptions
        sectionIds={sections.field.value}
        onChange={sections.field.onChange}
      />
      <PlanOptions planId={plan.field.value} onChange={plan.field.onChange} />
      {planError !== undefined && <FieldError message={planError} />}
      <SubmitButton
        label={t('onboarding.application.send')}
        isLoading={sendApplication.isPending}
        error={formError}
        onPress={submitForm}
      />
      <Text tone="secondary" className="pb-2 text-center">
        {t('onboarding.application.noChargeYet')}
      </Text>
    </>
  );
}
