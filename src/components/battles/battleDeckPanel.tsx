import Castle from 'lucide-react-native/icons/castle';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import type {BattleCard} from '~/api/schema';
import type {CardTileState} from '~/components/cards/cardTile';
import {DeckGrid} from '~/components/decks/deckGrid';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {calculateMeanLevel} from '~/domain/battle';
import {getCardIds} from '~/domain/deck';
import {calculateAverageElixir} from '~/domain/elixir';
import {formatDecimal, formatSigned} from '~/domain/format';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {spacing} from '~/theme';
import {getSignColor} from './battleLabels';

/** A smaller level difference is shown in the neutral colour. */
const MIN_NOTABLE_LEVEL_DIFF = 0.5;

interface BattleDeckPanelProps {
  title: string;
  caption?: string;
  cards: BattleCard[];
  towerTroop?: BattleCard | null;
  /** One per card, against the opposing deck's mean level. */
  levelDiffs?: number[];
  /** Buttons, shown under the cards. */
  children?: ReactNode;
}

export function BattleDeckPanel({
  cards,
  towerTroop,
  levelDiffs,
  children,
  ...headerProps
}: BattleDeckPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCardCatalog();

  function getTileProps({level}: BattleCard, slotIndex: number): CardTileState {
    const levelDiff = levelDiffs?.[slotIndex];
    if (levelDiff === undefined) {
      return {};
    }
    return {
      caption: t('session.battle.deck.level', {
        level,
        diff: formatSigned(levelDiff),
      }),
      captionColor: getSignColor(
        Math.abs(levelDiff) < MIN_NOTABLE_LEVEL_DIFF ? 0 : levelDiff,
      ),
    };
  }

  return (
    <Panel
      {...headerProps}
      info={levelDiffs && t('session.battle.deck.levelsInfo')}>
      {cards.length === 0 ? (
        <AppText color="textSecondary">
          {t('session.battle.deck.noCards')}
        </AppText>
      ) : (
        <>
          <DeckGrid
            cards={cards}
            getTileProps={getTileProps}
            onPressCard={({cardId}) => navigation.push('CardDetail', {cardId})}
          />
          <Row isWrapping gap="xs" style={styles.details}>
            <Badge
              label={t('session.battle.deck.meanLevel', {
                level: formatDecimal(calculateMeanLevel(cards)),
              })}
            />
            <Badge
              label={t('session.battle.deck.elixir', {
                elixir: formatDecimal(
                  calculateAverageElixir(getCardIds({cards}), catalog),
                ),
              })}
            />
            {towerTroop && (
              <Badge
                icon={Castle}
                label={t('session.battle.deck.towerTroop', {
                  name: catalog.getCard(towerTroop.cardId).name,
                  level: towerTroop.level,
                })}
              />
            )}
          </Row>
        </>
      )}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  details: {rowGap: spacing.xs},
});
