import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormDateField, FormTextField} from '../../../components/FormFields';
import {nextFieldProps} from '../../../components/inputProps';
import {getDeviceDate} from '../../../formatters/calendarDates';
import type {PersonValues} from '../../../validation/onboarding';

// Starting the picker decades back saves most adults a long scroll.
const ADULT_DATE_OF_BIRTH = '1990-01-01';

/** Name and date of birth, for the form of the surrounding FormProvider. */
export function PersonFields({
  initialDateOfBirth = ADULT_DATE_OF_BIRTH,
}: {
  initialDateOfBirth?: string;
}) {
  const {t} = useTranslation();
  const {control, setFocus} = useFormContext<PersonValues>();

  return (
    <>
      <FormTextField
        control={control}
        name="first_name"
        label={t('onboarding.fields.firstName')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        {...nextFieldProps}
        onSubmitEditing={() => setFocus('last_name')}
      />
      <FormTextField
        control={control}
        name="last_name"
        label={t('onboarding.fields.lastName')}
        autoComplete="family-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormDateField
        control={control}
        name="date_of_birth"
        label={t('onboarding.fields.dateOfBirth')}
        initialDate={initialDateOfBirth}
        maximumDate={getDeviceDate()}
      />
    </>
  );
}
