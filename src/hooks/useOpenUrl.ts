import {useTranslation} from 'react-i18next';
import {showToast} from '~/components/ui/toast';
import {useServices} from '~/services/servicesContext';

export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation();
  const {linking} = useServices();
  return url => {
    linking.openUrl(url).catch(() =>
      showToast({
        tone: 'error',
        title: t('account.linkFailed'),
        message: url,
      }),
    );
  };
}
