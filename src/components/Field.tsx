import type {ReactNode} from 'react';
import {View} from 'react-native';

import {joinClasses} from '../theme/joinClasses';
import {Icon} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export function FieldError({message}: {message: string}) {
  useAnnouncement(message);

  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="warning" size={16} tone="error" />
      </View>
      <Text tone="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  /** Translated text. It replaces the hint. */
  error?: string;
  hint?: string;
}

/** The label above an input, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & {children: ReactNode}) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface InputState {
  isFocused?: boolean;
  isInvalid?: boolean;
  isReadOnly?: boolean;
}

function getBorderClasses({isFocused, isInvalid}: InputState): string {
  if (isInvalid) {
    return 'border-2 border-error';
  }
  // The padding makes up for the thinner border, so focus moves nothing.
  return isFocused ? 'border-2 border-inverse' : 'border border-divider p-px';
}

export function InputFrame({
  className,
  children,
  ...state
}: InputState & {className?: string; children: ReactNode}) {
  return (
    <View
      className={joinClasses(
        'min-h-13 flex-row items-center rounded-2xl',
        state.isReadOnly ? 'bg-muted' : 'bg-surface',
        getBorderClasses(state),
        className,
      )}>
      {children}
    </View>
  );
}
