import {View} from 'react-native';

import {Button, type ButtonProps} from '../../../components/Button';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {IconCircle} from '../../../components/IconCircle';
import {Text} from '../../../components/Text';
import type {Tone} from '../../../theme/tones';

interface PermissionCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action: ButtonProps;
}

export function PermissionCard({
  icon,
  tone,
  title,
  message,
  action,
}: PermissionCardProps) {
  return (
    <Card className="gap-3.5">
      <View className="flex-row gap-3">
        <IconCircle icon={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="subheading">{title}</Text>
          <Text tone="secondary">{message}</Text>
        </View>
      </View>
      <Button size="small" {...action} />
    </Card>
  );
}
