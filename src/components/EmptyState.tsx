import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Tone} from '../theme/tones';
import {Button, type ButtonProps} from './Button';
import type {IconName} from './Icon';
import {IconCircle} from './IconCircle';
import {Text} from './Text';

export interface StatusMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** A ringed icon above a centred title and sentence. */
export function StatusMessage({
  icon,
  title,
  message,
  tone = 'accent',
}: StatusMessageProps) {
  return (
    <View className="items-center gap-2.5">
      <View className="mb-1.5 rounded-full border border-divider p-4">
        <IconCircle icon={icon} tone={tone} size="large" variant="Bulk" />
      </View>
      <Text role="heading" variant="title" className="max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text
          variant="article"
          tone="secondary"
          className="max-w-full text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

interface EmptyStateProps extends StatusMessageProps {
  /** The next step. */
  action?: ButtonProps;
  children?: ReactNode;
}

/** Goes inside a ScrollContainer, or a VirtualList's ListEmptyComponent. */
export function EmptyState({
  action,
  children,
  ...messageProps
}: EmptyStateProps) {
  return (
    <View className="gap-5 px-2 pb-6 pt-14">
      <StatusMessage {...messageProps} />
      {action && <Button className="self-center" {...action} />}
      {children}
    </View>
  );
}
