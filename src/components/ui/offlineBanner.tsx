import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from './banner';

interface OfflineBannerProps {
  /** What being offline means for this screen. */
  message: string;
}

export function OfflineBanner({message}: OfflineBannerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      tone="notice"
      icon={WifiOff}
      title={t('common.offlineTitle')}
      message={message}
    />
  );
}
