import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';

interface StepHeaderProps {
  completedStep: string;
  onSkip: () => void;
}

/** The header of an optional step, which has no screen to go back to. */
export function StepHeader({completedStep, onSkip}: StepHeaderProps) {
  const {t} = useTranslation();

  return (
    <View className="mb-3.5 mt-2 flex-row items-center justify-between gap-3 px-5">
      <Badge
        tone="success"
        icon="checkCircle"
        label={completedStep}
        className="shrink"
      />
      <Button
        variant="surface"
        size="small"
        label={t('onboarding.later')}
        onPress={onSkip}
      />
    </View>
  );
}
