import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListGroup';
import {Notice} from '../../../components/Notice';
import {OptionRow} from '../../../components/OptionRow';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {useCreateSlotAlert} from '../../../hooks/bookings/useSlotAlerts';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import type {SlotAlertScope} from '../../../services/slotAlerts';
import {type ResourceSlot, toSlotReference} from '../slots';
import {SlotHeading} from './SlotHeading';

export function CreateAlertSheet({
  resource,
  slot,
  onClose,
}: ResourceSlot & {onClose: () => void}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const {mutate: createAlert, isPending, error} = useCreateSlotAlert();
  const [scope, setScope] = useState<SlotAlertScope>('resource');

  const handleSuccess = () => {
    onClose();
    showToast({
      icon: 'bellRinging',
      title: t('bookings.alerts.created'),
      message: t('bookings.alerts.createdMessage'),
    });
  };

  return (
    <Sheet
      title={t('bookings.alerts.create')}
      header={<SlotHeading resource={resource} slot={slot} />}
      isLocked={isPending}
      onClose={onClose}>
      {slot.state === 'blocked' && (
        <Notice
          tone="neutral"
          title={t('bookings.alerts.blocked')}
          message={
            slot.block_reason ?? t('bookings.alerts.blockedIndefinitely')
          }
        />
      )}
      <Text variant="article" tone="secondary">
        {t('bookings.alerts.explanation')}
      </Text>
      {resource.section_name !== null && (
        <ListGroup>
          <OptionRow
            title={t('bookings.alerts.resourceScope', {
              resource: resource.name,
            })}
            isSelected={scope === 'resource'}
            onPress={() => setScope('resource')}
          />
          <OptionRow
            title={t('bookings.alerts.sectionScope', {
              section: resource.section_name,
            })}
            isSelected={scope === 'section'}
            onPress={() => setScope('section')}
          />
        </ListGroup>
      )}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        icon="bell"
        label={t('bookings.alerts.create')}
        isLoading={isPending}
        disabled={isOffline}
        onPress={() =>
          createAlert(
            {...toSlotReference({resource, slot}), scope},
            {onSuccess: handleSuccess},
          )
        }
      />
    </Sheet>
  );
}
