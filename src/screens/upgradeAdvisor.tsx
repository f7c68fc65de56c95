import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUpgradeAdvice} from '~/api/upgradeAdvice';
import {LockedPreview} from '~/components/account/lockedPreview';
import {AdviceView} from '~/components/advisor/adviceView';
import {ExampleAdvice} from '~/components/advisor/exampleAdvice';
import {MetaStamp} from '~/components/cardStats/metaStamp';
import {StaleProfileBanner} from '~/components/stats/profileStates';
import {NoTagState} from '~/components/ui/noTagState';
import {QueryView} from '~/components/ui/queryView';
import {Screen} from '~/components/ui/screen';
import {SkeletonPanels} from '~/components/ui/skeleton';
import {useIsPro} from '~/hooks/useIsPro';
import {useLinkedTag} from '~/store/profileStore';

const SKELETON_HEIGHTS = [150, 52, 380];

export function UpgradeAdvisorScreen(): ReactElement {
  const {t} = useTranslation();
  const isPro = useIsPro();
  const playerTag = useLinkedTag();
  const query = useUpgradeAdvice(isPro ? playerTag : null);
  const title = t('advisor.title');

  if (!isPro) {
    return (
      <Screen title={title}>
        <LockedPreview
          title={t('advisor.lockedTitle')}
          body={t('advisor.lockedBody')}>
          <ExampleAdvice />
        </LockedPreview>
      </Screen>
    );
  }
  if (playerTag === null) {
    return (
      <Screen title={title}>
        <NoTagState message={t('advisor.noTag')} />
      </Screen>
    );
  }
  return (
    <Screen title={title} onRefresh={query.refetch}>
      <QueryView
        query={query}
        skeleton={<SkeletonPanels heights={SKELETON_HEIGHTS} />}>
        {advice => (
          <>
            <StaleProfileBanner profile={advice} />
            <AdviceView advice={advice} />
            <MetaStamp query={query} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
