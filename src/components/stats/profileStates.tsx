import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlayerProfile} from '~/api/schema';
import {formatDateTime} from '~/domain/format';
import {Banner} from '../ui/banner';
import {SkeletonPanels} from '../ui/skeleton';

const SKELETON_HEIGHTS = [250, 150, 240];

export function ProfileSkeleton(): ReactElement {
  return <SkeletonPanels heights={SKELETON_HEIGHTS} />;
}

interface StaleProfileBannerProps {
  profile: Pick<PlayerProfile, 'isStale' | 'fetchedAt'>;
}

/** Shown when the server answered from its cache because the game API failed. */
export function StaleProfileBanner({
  profile,
}: StaleProfileBannerProps): ReactElement | null {
  const {t} = useTranslation();
  if (!profile.isStale) {
    return null;
  }
  return (
    <Banner
      tone="notice"
      title={t('players.profile.staleTitle')}
      message={t('players.profile.staleBody', {
        time: formatDateTime(profile.fetchedAt),
      })}
    />
  );
}
