import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useFormatters} from '../../../formatters/useFormatters';
import type {EndingPreview} from '../../../services/family';

interface EndingSummaryProps {
  preview: EndingPreview;
  memberNames: string[];
  currency: string;
  /** What happens to unpaid dues. */
  dueOutcome: 'kept' | 'voided';
  /** Further rows. */
  children?: ReactNode;
}

/** Lists what removing a dependant or deleting the account does in one club. */
export function EndingSummary({
  preview,
  memberNames,
  currency,
  dueOutcome,
  children,
}: EndingSummaryProps) {
  const {t} = useTranslation();
  const {formatAmount, formatDateTime} = useFormatters();
  const {
    bookings,
    registration_count: registrationCount,
    unpaid_cents: unpaidCents,
  } = preview;
  const refundedCents = bookings.reduce(
    (sum, booking) => sum + booking.refund_cents,
    0,
  );
  const forfeitedCents = bookings.reduce(
    (sum, booking) => sum + booking.paid_cents - booking.refund_cents,
    0,
  );

  return (
    <ListGroup>
      {memberNames.length > 0 && (
        <ListRow
          icon="medal"
          title={t('profile.ending.memberships', {count: memberNames.length})}
          subtitle={memberNames.join(', ')}
        />
      )}
      {bookings.length > 0 && (
        <ListRow
          icon="calendarRemove"
          title={t('profile.ending.bookings', {count: bookings.length})}
          subtitle={bookings
            .map(
              booking =>
                `${booking.resource_name} · ${formatDateTime(booking.start)}`,
            )
            .join('\n')}
        />
      )}
      {refundedCents > 0 && (
        <ListRow
          icon="card"
          title={t('profile.ending.refunded', {
            amount: formatAmount(refundedCents, currency),
          })}
        />
      )}
      {forfeitedCents > 0 && (
        <ListRow
          icon="warning"
          tone="error"
          title={t('profile.ending.forfeited', {
            amount: formatAmount(forfeitedCents, currency),
          })}
          subtitle={t('profile.ending.forfeitedReason')}
        />
      )}
      {registrationCount > 0 && (
        <ListRow
          icon="people"
          title={t('profile.ending.registrations', {count: registrationCount})}
        />
      )}
      {unpaidCents > 0 && (
        <ListRow
          icon="wallet"
          title={t(`profile.ending.dues.${dueOutcome}`, {
            amount: formatAmount(unpaidCents, currency),
          })}
        />
      )}
      {children}
    </ListGroup>
  );
}
