import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {HeroCard} from '../../../components/Card';
import {SectionLabel} from '../../../components/Header';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../formatters/useFormatters';
import {useClub} from '../../../hooks/session/useClub';
import {useMembership} from '../../../hooks/session/useMembership';
import type {Due} from '../../../services/payments';
import {useContactAction} from '../../membership/useContactAction';
import {DueCard} from './DueCard';

function PaymentUnavailableNotice() {
  const {t} = useTranslation();
  const {contact_email: email} = useClub();
  const {status} = useMembership();
  const contactAction = useContactAction();

  return (
    <Notice
      tone="warning"
      message={
        status === 'active'
          ? t('payments.unavailable.notEnabled', {email})
          : t('payments.unavailable.notActive', {email})
      }
      action={contactAction}
    />
  );
}

interface UnpaidDuesProps {
  dues: Due[];
  outstandingCents: number;
  currency: string;
}

export function UnpaidDues({
  dues,
  outstandingCents,
  currency,
}: UnpaidDuesProps) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const outstandingDues = dues.filter(due => due.is_outstanding);
  const processingDues = dues.filter(due => !due.is_outstanding);

  return (
    <>
      <HeroCard>
        <View
          accessible
          className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="gap-0.5">
            <Text>{t('payments.outstanding')}</Text>
            <Text variant="display">
              {formatAmount(outstandingCents, currency)}
            </Text>
          </View>
          {dues.length === 0 && (
            <Badge
              tone="solid"
              icon="checkCircle"
              label={t('payments.nothingToPay')}
            />
          )}
        </View>
      </HeroCard>
      {outstandingDues.some(due => !due.can_pay) && (
        <PaymentUnavailableNotice />
      )}
      {outstandingDues.length > 0 && (
        <SectionLabel title={t('payments.toPay')} />
      )}
      {outstandingDues.map(due => (
        <DueCard key={due.id} due={due} />
      ))}
      {processingDues.length > 0 && (
        <SectionLabel title={t('payments.inProgress')} />
      )}
      {processingDues.map(due => (
        <DueCard key={due.id} due={due} />
      ))}
    </>
  );
}
