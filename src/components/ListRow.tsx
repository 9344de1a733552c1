import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Shortens a subtitle that has no space to wrap at, such as an e-mail address. */
  isSubtitleSingleLine?: boolean;
  icon?: IconName;
  /** An Avatar, IconCircle, DateTile or ClubCrest. It makes the title larger. */
  leading?: ReactNode;
  tone?: 'primary' | 'error';
}

/** The layout that all rows share. `children` follow the text. */
export function RowContent({
  title,
  subtitle,
  isSubtitleSingleLine = false,
  icon,
  leading,
  tone = 'primary',
  children,
}: RowContentProps & {children?: ReactNode}) {
  return (
    <View className="min-h-13 flex-row items-center gap-3 py-3">
      {icon && <Icon name={icon} tone={tone} />}
      {leading}
      <View className="flex-1">
        <Text variant={leading ? 'subheading' : 'label'} tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            tone="secondary"
            numberOfLines={isSubtitleSingleLine ? 1 : undefined}
            ellipsizeMode="middle">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function Chevron() {
  return <Icon name="chevronRight" size={16} tone="secondary" />;
}

interface ListRowProps extends RowContentProps {
  /** Secondary text at the end of the row. */
  value?: string;
  /** A Badge or other element at the end of the row. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  value,
  trailing,
  onPress,
  disabled = false,
  accessibilityLabel,
  ...contentProps
}: ListRowProps) {
  const content = (
    <RowContent {...contentProps}>
      {value ? (
        <Text tone="secondary" numberOfLines={1} className="max-w-[40%]">
          {value}
        </Text>
      ) : null}
      {trailing}
      {onPress && <Chevron />}
    </RowContent>
  );

  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={disabled ? 'opacity-40' : undefined}>
      {content}
    </Touchable>
  );
}
