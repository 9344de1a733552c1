import {View} from 'react-native';

import {joinClasses} from '../theme/joinClasses';
import {toneFillClasses, type Tone} from '../theme/tones';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'checkCircle',
  info: 'info',
  success: 'checkCircle',
  warning: 'warning',
  error: 'warning',
};

interface NoticeProps {
  message: string;
  title?: string;
  /** The error tone makes the notice an alert that screen readers speak. */
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = toneIcons[tone],
  action,
}: NoticeProps) {
  const isAlert = tone === 'error';
  useAnnouncement(isAlert ? (title ?? message) : undefined);

  return (
    <View
      className={joinClasses(
        'flex-row gap-2.5 rounded-2xl p-3.5',
        toneFillClasses[tone],
      )}>
      <Icon name={icon} size={20} tone={tone} variant="Bold" />
      <View className="flex-1 gap-2.5">
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <Text weight="semibold" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text tone={tone}>{message}</Text>
        </View>
        {action && (
          <Button
            variant="surface"
            size="small"
            className="self-start"
            {...action}
          />
        )}
      </View>
    </View>
  );
}
