import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from './useToast';

/** Opens a URL outside the app: in the browser, the dialer or the mail app. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { showError } = useToast();
  return (url) => {
    Linking.openURL(url).catch(() => showError(t('common.openUrlFailure')));
  };
}
