import {zodResolver} from '@hookform/resolvers/zod';
import {FormProvider, useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormExit} from '../../components/FormExit';
import {BackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {RadioGroup} from '../../components/RadioGroup';
import {Screen} from '../../components/Screen';
import {FormContainer} from '../../components/ScrollContainer';
import {SubmitButton} from '../../components/SubmitButton';
import {useFormSubmit} from '../../hooks/app/useFormSubmit';
import {useSaveDependant} from '../../hooks/family/useDependants';
import {useMembership} from '../../hooks/session/useMembership';
import type {RootScreenProps} from '../../navigation/types';
import type {Dependant} from '../../services/family';
import {createDependantSchema, RELATIONS} from '../../validation/profile';
import {PersonFields} from '../onboarding/components/PersonFields';
import {DependantLoader} from './components/DependantLoader';

// Most dependants are children, so the date picker starts at this age.
const TYPICAL_AGE = 10;

function DependantForm({dependant}: {dependant?: Dependant}) {
  const {t} = useTranslation();
  const {plan} = useMembership();
  const saveDependant = useSaveDependant(dependant?.id);
  const form = useForm({
    resolver: zodResolver(createDependantSchema(t)),
    defaultValues: {
      first_name: dependant?.first_name ?? '',
      last_name: dependant?.last_name ?? '',
      date_of_birth: dependant?.date_of_birth ?? '',
      relation: dependant?.relation ?? 'child',
    },
  });
  const {field: relation} = useController({
    control: form.control,
    name: 'relation',
  });
  const {submitForm, formError} = useFormSubmit(form, saveDependant);

  return (
    <FormProvider {...form}>
      <FormContainer>
        <PersonFields
          initialDateOfBirth={`${new Date().getFullYear() - TYPICAL_AGE}-01-01`}
        />
        <RadioGroup
          title={t('profile.dependant.relation')}
          options={RELATIONS.map(value => ({
            value,
            title: t(`profile.relations.${value}`),
          }))}
          value={relation.value}
          onChange={relation.onChange}
        />
        {!dependant && (
          <Notice
            message={
              plan.family
                ? t('profile.dependant.coveredHint')
                : t('profile.dependant.ownPlanHint')
            }
          />
        )}
        <SubmitButton
          label={t('profile.save')}
          isLoading={saveDependant.isPending}
          error={formError}
          onPress={submitForm}
        />
        <FormExit
          isDirty={form.formState.isDirty}
          isSaved={saveDependant.isSuccess}
          savedMessage={
            dependant ? t('profile.saved') : t('profile.dependant.added')
          }
        />
      </FormContainer>
    </FormProvider>
  );
}

export function DependantFormScreen({route}: RootScreenProps<'DependantForm'>) {
  const {t} = useTranslation();
  const personId = route.params?.personId;

  return (
    <Screen
      header={
        <BackHeader
          title={
            personId ? t('profile.dependant.edit') : t('profile.family.add')
          }
        />
      }>
      {personId ? (
        <DependantLoader personId={personId}>
          {dependant => <DependantForm dependant={dependant} />}
        </DependantLoader>
      ) : (
        <DependantForm />
      )}
    </Screen>
  );
}
