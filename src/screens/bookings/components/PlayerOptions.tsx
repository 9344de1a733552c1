import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Avatar} from '../../../components/Avatar';
import {ListGroup} from '../../../components/ListGroup';
import {Notice} from '../../../components/Notice';
import {OptionRow} from '../../../components/OptionRow';
import {SkeletonList} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {formatFullName} from '../../../formatters/names';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {useBookablePersonsQuery} from '../../../hooks/bookings/useBookingQueries';
import {useBookingText} from '../useBookingText';

interface PlayerOptionsProps {
  personId: string;
  onChange: (personId: string) => void;
}

export function PlayerOptions({personId, onChange}: PlayerOptionsProps) {
  const {t} = useTranslation();
  const {formatPerson} = useBookingText();
  const getErrorMessage = useErrorMessage();
  const {data, error, refetch} = useBookablePersonsQuery();

  if (!data) {
    return error ? (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={{label: t('components.retry'), onPress: refetch}}
      />
    ) : (
      <SkeletonList count={1} />
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label={t('bookings.confirm.player')}
      className="gap-2">
      <Text variant="label">{t('bookings.confirm.player')}</Text>
      <ListGroup>
        {data.items.map(person => (
          <OptionRow
            key={person.person_id}
            leading={<Avatar name={formatFullName(person)} />}
            title={formatPerson(person)}
            subtitle={t('bookings.confirm.usage', {
              used: person.active_booking_count,
              count: data.max_active_bookings,
            })}
            isSelected={person.person_id === personId}
            onPress={() => onChange(person.person_id)}
          />
        ))}
      </ListGroup>
    </View>
  );
}
