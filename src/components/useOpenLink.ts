import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {showToast} from './Toast';

/** Opens a URL in another app, and shows a toast if no installed app handles it. */
export function useOpenLink() {
  const {t} = useTranslation();

  return async (url: string): Promise<void> => {
    try {
      await Linking.openURL(url);
    } catch {
      showToast({title: t('components.linkFailed'), tone: 'error'});
    }
  };
}
