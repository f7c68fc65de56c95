import Hash from 'lucide-react-native/icons/hash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {usePlayerProfile} from '~/api/players';
import type {MetaDeckDetail} from '~/api/schema';
import {isLowDataDeck} from '~/domain/deckDetail';
import type {DeckOwnership} from '~/domain/deckOwnership';
import {getErrorMessage} from '~/i18n/getErrorMessage';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useLinkedTag} from '~/store/profileStore';
import {AppText} from '../ui/appText';
import {ListRow} from '../ui/listRow';
import {Panel} from '../ui/panel';
import {Skeleton, SkeletonGroup} from '../ui/skeleton';
import {LevelEstimate} from './levelEstimate';

interface PlayerLevelsPanelProps {
  detail: MetaDeckDetail;
  ownership: DeckOwnership | undefined;
}

export function PlayerLevelsPanel({
  detail,
  ownership,
}: PlayerLevelsPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const tag = useLinkedTag();
  const {data: profile, error} = usePlayerProfile(tag);

  if (tag === null) {
    return (
      <Panel isFlush>
        <ListRow
          icon={Hash}
          title={t('common.noTagTitle')}
          subtitle={t('decks.detail.levels.noTag')}
          onPress={() => navigation.navigate('LinkTag')}
        />
      </Panel>
    );
  }

  function renderEstimate(): ReactElement | null {
    if (!profile || !ownership) {
      return error ? (
        <AppText color="textSecondary">{getErrorMessage(error)}</AppText>
      ) : (
        <SkeletonGroup>
          <Skeleton height={36} />
        </SkeletonGroup>
      );
    }
    if (detail.mode === 'classic') {
      return <AppText>{t('decks.detail.levels.classic')}</AppText>;
    }
    return ownership.meanLevel === null ? null : (
      <LevelEstimate
        detail={detail}
        meanLevel={ownership.meanLevel}
        trophies={profile.trophies}
      />
    );
  }

  return (
    <Panel
      title={t('decks.detail.levels.title')}
      caption={isLowDataDeck(detail) ? t('common.lowData') : undefined}
      info={t('decks.detail.levels.info')}>
      {renderEstimate()}
      {ownership && <CollectionGaps ownership={ownership} />}
    </Panel>
  );
}

interface CollectionGapsProps {
  ownership: DeckOwnership;
}

function CollectionGaps({
  ownership: {missingCardIds, lockedFormCards},
}: CollectionGapsProps): ReactElement {
  const {t} = useTranslation();
  const {getCard} = useCardCatalog();
  const missingNames = missingCardIds.map(cardId => getCard(cardId).name);
  const lockedNames = lockedFormCards.map(({cardId, isHero}) =>
    t(isHero ? 'decks.detail.levels.hero' : 'decks.detail.levels.evolution', {
      name: getCard(cardId).name,
    }),
  );
  return (
    <>
      {missingNames.length > 0 && (
        <AppText color="loss">
          {t('decks.detail.levels.missing', {names: missingNames.join(', ')})}
        </AppText>
      )}
      {lockedNames.length > 0 && (
        <AppText variant="caption" color="gold">
          {t('decks.detail.levels.locked', {names: lockedNames.join(', ')})}
        </AppText>
      )}
    </>
  );
}
