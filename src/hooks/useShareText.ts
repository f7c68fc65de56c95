import {useTranslation} from 'react-i18next';
import {showToast} from '~/components/ui/toast';
import {useServices} from '~/services/servicesContext';

/** Returns a function that opens the share sheet, and shows a toast if that fails. */
export function useShareText(): (text: string) => Promise<void> {
  const {t} = useTranslation();
  const {share} = useServices();
  return async text => {
    try {
      await share.shareText(text);
    } catch {
      showToast({tone: 'error', title: t('decks.detail.shareFailed')});
    }
  };
}
