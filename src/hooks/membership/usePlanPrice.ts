import {useTranslation} from 'react-i18next';

import {useFormatters} from '../../formatters/useFormatters';
import type {Club} from '../../services/clubs';
import {useClub} from '../session/useClub';

type PlanPrice = Pick<Club['plans'][number], 'amount_cents' | 'interval'>;

/** Returns a formatter for text such as "€120.00 a quarter". */
export function usePlanPrice(): (plan: PlanPrice) => string {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {currency} = useClub();

  return plan =>
    plan.amount_cents === 0
      ? t('onboarding.planPrice.free')
      : t(`onboarding.planPrice.${plan.interval}`, {
          amount: formatAmount(plan.amount_cents, currency),
        });
}
