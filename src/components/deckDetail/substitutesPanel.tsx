import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MetaDeckDetail} from '~/api/schema';
import {prioritizeSubstitutes} from '~/domain/deckDetail';
import {useCopyDeck} from '~/hooks/useCopyDeck';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {AppText} from '../ui/appText';
import {Panel} from '../ui/panel';
import {ShowAllButton} from './showAllButton';
import {SubstituteRow} from './substituteRow';

const COLLAPSED_ROW_COUNT = 4;

interface SubstitutesPanelProps {
  detail: MetaDeckDetail;
  missingCardIds: number[];
}

export function SubstitutesPanel({
  detail: {substitutes, averageWinRate, mode},
  missingCardIds,
}: SubstitutesPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const copyDeck = useCopyDeck();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Panel
      title={t('decks.detail.substitutes.title')}
      info={t('decks.detail.substitutes.info')}>
      {substitutes.length === 0 && (
        <AppText color="textSecondary">
          {t('decks.detail.substitutes.empty')}
        </AppText>
      )}
      {prioritizeSubstitutes(substitutes, missingCardIds)
        .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
        .map(substitute => (
          <SubstituteRow
            key={substitute.deckKey}
            substitute={substitute}
            averageWinRate={averageWinRate}
            onOpen={() =>
              navigation.push('DeckDetail', {deck: substitute.deck, mode})
            }
            onCopy={() => copyDeck(substitute.deck)}
          />
        ))}
      {substitutes.length > COLLAPSED_ROW_COUNT && (
        <ShowAllButton
          label={t('decks.detail.substitutes.showAll', {
            count: substitutes.length,
          })}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </Panel>
  );
}
