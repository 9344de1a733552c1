import {View} from 'react-native';

import {useErrorMessage} from '../hooks/app/useErrorMessage';
import {useIsOffline} from '../hooks/connection/useIsOffline';
import {Button} from './Button';
import {Notice} from './Notice';

interface SubmitButtonProps {
  label: string;
  isLoading: boolean;
  /** A failure that belongs to no single field. */
  error?: Error | null;
  onPress: () => void;
}

export function SubmitButton({error, ...buttonProps}: SubmitButtonProps) {
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  return (
    <View className="gap-3.5 pt-2">
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button disabled={isOffline} {...buttonProps} />
    </View>
  );
}
