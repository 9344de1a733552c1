import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormExit} from '../../components/FormExit';
import {BackHeader} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {SubmitButton} from '../../components/SubmitButton';
import {Text} from '../../components/Text';
import {useFormSubmit} from '../../hooks/app/useFormSubmit';
import {useDependantsQuery} from '../../hooks/family/useDependants';
import {useRequestChange} from '../../hooks/membership/useMembershipChanges';
import {useClub} from '../../hooks/session/useClub';
import {useMembership} from '../../hooks/session/useMembership';
import type {RootScreenProps} from '../../navigation/types';
import type {Membership, PlanSelection} from '../../services/memberships';
import {PlanOptions} from '../onboarding/components/PlanOptions';
import {SectionOptions} from '../onboarding/components/SectionOptions';
import {MembershipLoader} from './components/MembershipLoader';

function getInitialSelection(membership: Membership): PlanSelection {
  const {plan} =
    membership.change_request ?? membership.scheduled_change ?? membership;
  const {sections} = membership.change_request ?? membership;
  return {plan_id: plan.id, section_ids: sections.map(section => section.id)};
}

/** Warns a manager whose choice of `planId` would end the family cover. */
function FamilyCoverNotice({planId}: {planId: string}) {
  const {t} = useTranslation();
  const {data: dependants = []} = useDependantsQuery();
  const selectedPlan = useClub().plans.find(plan => plan.id === planId);
  const hasCoveredDependant = dependants.some(
    dependant => dependant.membership.plan.family,
  );

  if (selectedPlan?.family || !hasCoveredDependant) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="people"
      message={t('profile.change.coverEnds')}
    />
  );
}

function ChangeRequestForm({membership}: {membership: Membership}) {
  const {t} = useTranslation();
  const isManager = useMembership().id === membership.id;
  const requestChange = useRequestChange(membership.id);
  const form = useForm({defaultValues: getInitialSelection(membership)});
  const {field: plan} = useController({control: form.control, name: 'plan_id'});
  const {field: sections} = useController({
    control: form.control,
    name: 'section_ids',
  });
  const {submitForm, formError} = useFormSubmit(form, requestChange);

  return (
    <>
      <Text tone="secondary">{t('profile.change.intro')}</Text>
      <SectionOptions
        sectionIds={sections.value}
        onChange={sections.onChange}
      />
      <PlanOptions planId={plan.value} onChange={plan.onChange} />
      {isManager && <FamilyCoverNotice planId={plan.value} />}
      <SubmitButton
        label={t('profile.change.send')}
        isLoading={requestChange.isPending}
        error={formError}
        onPress={submitForm}
      />
      <FormExit
        isDirty={form.formState.isDirty}
        isSaved={requestChange.isSuccess}
        savedMessage={t('profile.change.sent')}
      />
    </>
  );
}

export function ChangeRequestScreen({route}: RootScreenProps<'ChangeRequest'>) {
  const {t} = useTranslation();

  return (
    <Screen header={<BackHeader title={t('profile.change.title')} />}>
      <MembershipLoader personId={route.params?.personId}>
        {membership => (
          <ScrollContainer>
            <ChangeRequestForm membership={membership} />
          </ScrollContainer>
        )}
      </MembershipLoader>
    </Screen>
  );
}
