import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SectionLabel} from '../../../components/Header';
import {ListGroup} from '../../../components/ListGroup';
import {OptionRow} from '../../../components/OptionRow';
import {usePlanPrice} from '../../../hooks/membership/usePlanPrice';
import {useClub} from '../../../hooks/session/useClub';

interface PlanOptionsProps {
  planId: string;
  onChange: (planId: string) => void;
}

export function PlanOptions({planId, onChange}: PlanOptionsProps) {
  const {t} = useTranslation();
  const {plans} = useClub();
  const formatPlanPrice = usePlanPrice();
  const title = t('onboarding.application.plan');

  return (
    <View className="gap-3.5">
      <SectionLabel title={title} />
      <View role="radiogroup" aria-label={title}>
        <ListGroup>
          {plans.map(plan => (
            <OptionRow
              key={plan.id}
              title={plan.name}
              subtitle={
                plan.family
                  ? t('onboarding.application.familyPrice', {
                      price: formatPlanPrice(plan),
                    })
                  : formatPlanPrice(plan)
              }
              isSelected={plan.id === planId}
              onPress={() => onChange(plan.id)}
            />
          ))}
        </ListGroup>
      </View>
    </View>
  );
}
