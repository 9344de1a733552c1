import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useErrorMessage} from '../hooks/app/useErrorMessage';
import {Button, type ButtonVariant} from './Button';
import {Notice} from './Notice';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface ConfirmationSheetProps {
  title: string;
  /** What will happen, or what will be lost. */
  message?: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  isLoading?: boolean;
  disabled?: boolean;
  /** Why the last attempt failed. */
  error?: Error | null;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  confirmVariant = 'destructive',
  cancelLabel,
  isLoading,
  disabled,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmationSheetProps) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <Sheet {...sheetProps} isLocked={isLoading}>
      {message ? (
        <Text variant="article" tone="secondary">
          {message}
        </Text>
      ) : null}
      {children}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <View className="gap-1 pt-1">
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          isLoading={isLoading}
          disabled={disabled}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('components.cancel')}
          variant="text"
          disabled={isLoading}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
