import {useTranslation} from 'react-i18next';

import {ScrollContainer} from '../../../components/ScrollContainer';
import {MembershipRestriction} from '../../membership/components/MembershipRestriction';

export function ClubRestriction() {
  const {t} = useTranslation();

  return (
    <ScrollContainer>
      <MembershipRestriction requirement={t('club.needsMembership.club')} />
    </ScrollContainer>
  );
}
