import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDateTime} from '~/domain/format';
import {Banner} from '../ui/banner';

interface StaleBannerProps {
  fetchedAt: string;
}

export function StaleBanner({fetchedAt}: StaleBannerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Banner
      tone="notice"
      title={t('war.stale.title')}
      message={t('war.stale.message', {time: formatDateTime(fetchedAt)})}
    />
  );
}
