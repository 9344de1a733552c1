import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {ConfirmationSheet} from '../../../components/ConfirmationSheet';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {formatFullName} from '../../../formatters/names';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import {
  type RegistrationAction,
  useChangeRegistration,
} from '../../../hooks/events/useChangeRegistration';
import type {ClubEvent, EventParticipant} from '../../../services/events';

interface ParticipantRowProps {
  event: ClubEvent;
  participant: EventParticipant;
}

type Withdrawal = 'unregister' | 'leaveWaitlist';

function isWithdrawal(action: RegistrationAction): action is Withdrawal {
  return action === 'unregister' || action === 'leaveWaitlist';
}

function getAvailableAction(
  event: ClubEvent,
  participant: EventParticipant,
): RegistrationAction | null {
  if (!event.is_registration_open) {
    return null;
  }
  if (participant.status === 'registered') {
    return 'unregister';
  }
  if (participant.can_register && event.remaining_capacity !== 0) {
    return 'register';
  }
  if (participant.status === 'waitlisted') {
    return 'leaveWaitlist';
  }
  return participant.can_register ? 'joinWaitlist' : null;
}

function StatusText({participant}: {participant: EventParticipant}) {
  const {t} = useTranslation();

  if (participant.status === null) {
    return null;
  }
  return (
    <Text
      variant="label"
      tone={participant.status === 'registered' ? 'success' : 'warning'}>
      {t(`club.registration.${participant.status}`, {
        position: participant.waitlist_position,
      })}
    </Text>
  );
}

export function ParticipantRow({event, participant}: ParticipantRowProps) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const change = useChangeRegistration(event.id, participant.person_id);
  const [withdrawal, setWithdrawal] = useState<Withdrawal | null>(null);
  const availableAction = getAvailableAction(event, participant);
  const fullName = formatFullName(participant);

  const submitAction = (action: RegistrationAction) =>
    change.mutate(action, {
      onSuccess: appliedAction =>
        showToast({
          title: t(`club.registration.${appliedAction}.done`),
          message: `${participant.first_name} · ${event.title}`,
          tone: 'success',
        }),
      onError: error =>
        showToast({title: getErrorMessage(error), tone: 'error'}),
      onSettled: () => setWithdrawal(null),
    });

  function renderButton(action: RegistrationAction) {
    const label = t(`club.registration.${action}.action`);
    return (
      <Button
        size="small"
        variant={action === 'register' ? 'primary' : 'secondary'}
        label={label}
        accessibilityLabel={`${label}: ${fullName}`}
        isLoading={change.isPending}
        disabled={isOffline}
        onPress={() =>
          isWithdrawal(action) ? setWithdrawal(action) : submitAction(action)
        }
      />
    );
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 py-3">
      {/* With shrink, Yoga would start this only flexible child at width 0 and never wrap. */}
      <View className="max-w-full grow flex-row items-center gap-3">
        <Avatar name={fullName} />
        <View className="shrink">
          <Text variant="subheading">
            {participant.is_self
              ? t('club.registration.self')
              : participant.first_name}
          </Text>
          <StatusText participant={participant} />
        </View>
      </View>
      {availableAction !== null && renderButton(availableAction)}
      {withdrawal !== null && (
        <ConfirmationSheet
          title={t(`club.registration.${withdrawal}.title`)}
          message={t(`club.registration.${withdrawal}.message`, {
            name: fullName,
            title: event.title,
          })}
          confirmLabel={t(`club.registration.${withdrawal}.confirm`)}
          cancelLabel={t('club.registration.keep')}
          isLoading={change.isPending}
          disabled={isOffline}
          onConfirm={() => submitAction(withdrawal)}
          onClose={() => setWithdrawal(null)}
        />
      )}
    </View>
  );
}
