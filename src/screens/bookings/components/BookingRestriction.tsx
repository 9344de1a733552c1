import {useTranslation} from 'react-i18next';

import {ScrollContainer} from '../../../components/ScrollContainer';
import {useInvalidateTopics} from '../../../hooks/session/useInvalidateTopics';
import {MembershipRestriction} from '../../membership/components/MembershipRestriction';

export function BookingRestriction() {
  const {t} = useTranslation();
  const invalidateTopics = useInvalidateTopics();

  return (
    <ScrollContainer onRefresh={() => invalidateTopics('membership')}>
      <MembershipRestriction requirement={t('bookings.needsMembership')} />
    </ScrollContainer>
  );
}
