import {useTranslation} from 'react-i18next';

import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  message?: string;
  onRetry: () => void;
}

export function ErrorState({message, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();

  return (
    <EmptyState
      icon="offline"
      tone="error"
      title={t('components.errorTitle')}
      message={message ?? t('components.errorMessage')}
      action={{label: t('components.retry'), onPress: onRetry}}
    />
  );
}
