import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {ButtonProps} from '../../../components/Button';
import {DateTile} from '../../../components/DateTile';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {QueryFallback} from '../../../components/QueryFallback';
import {Text} from '../../../components/Text';
import {VirtualList} from '../../../components/VirtualList';
import {useFormatters} from '../../../formatters/useFormatters';
import {useSlotAlertsQuery} from '../../../hooks/bookings/useSlotAlerts';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import type {SlotAlert} from '../../../services/slotAlerts';
import {DeleteAlertSheet} from './DeleteAlertSheet';

function AlertCard({
  alert,
  onRemove,
}: {
  alert: SlotAlert;
  onRemove: () => void;
}) {
  const {t} = useTranslation();
  const {formatDateTime, formatTimeRange} = useFormatters();
  const isOffline = useIsOffline();

  return (
    <ListGroup>
      <ListRow
        leading={<DateTile date={alert.start} tone="accent" />}
        title={formatTimeRange(alert.start, alert.end)}
        subtitle={
          alert.section_name === null
            ? alert.resource_name
            : t('bookings.alerts.sectionScope', {section: alert.section_name})
        }
        trailing={
          <IconButton
            icon="trash"
            variant="muted"
            label={t('bookings.alerts.removeFor', {
              start: formatDateTime(alert.start),
            })}
            disabled={isOffline}
            onPress={onRemove}
          />
        }
      />
    </ListGroup>
  );
}

export function AlertList({emptyAction}: {emptyAction: ButtonProps}) {
  const {t} = useTranslation();
  const query = useSlotAlertsQuery();
  const [selectedAlert, setSelectedAlert] = useState<SlotAlert | null>(null);

  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  return (
    <>
      <VirtualList
        data={query.data}
        keyExtractor={alert => alert.id}
        renderItem={({item}) => (
          <AlertCard alert={item} onRemove={() => setSelectedAlert(item)} />
        )}
        onRefresh={query.refetch}
        ListHeaderComponent={
          query.data.length > 0 ? (
            <Text tone="secondary" className="pb-3.5">
              {t('bookings.mine.alerts.hint')}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="bellRinging"
            title={t('bookings.mine.alerts.emptyTitle')}
            message={t('bookings.mine.alerts.emptyMessage')}
            action={emptyAction}
          />
        }
      />
      {selectedAlert && (
        <DeleteAlertSheet
          alertId={selectedAlert.id}
          start={selectedAlert.start}
          onClose={() => setSelectedAlert(null)}
        />
      )}
    </>
  );
}
