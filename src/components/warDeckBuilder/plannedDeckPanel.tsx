import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {WarDeckOption} from '~/api/schema';
import {DeckGrid} from '~/components/decks/deckGrid';
import {Button} from '~/components/ui/button';
import {IconButton} from '~/components/ui/iconButton';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {useCopyDeck} from '~/hooks/useCopyDeck';
import {colors, spacing} from '~/theme';
import {OptionEvidence, OptionHeading} from './optionHeading';

interface PlannedDeckActions {
  onToggleLock(): void;
  onShowAlternatives(): void;
  onExcludeCard(cardId: number): void;
}

interface PlannedDeckPanelProps {
  deck: WarDeckOption;
  number: number;
  isLocked?: boolean;
  /** Without them, only Copy is enabled. */
  actions?: PlannedDeckActions;
}

export function PlannedDeckPanel({
  deck,
  number,
  isLocked = false,
  actions,
}: PlannedDeckPanelProps): ReactElement {
  const {t} = useTranslation();
  const copyDeck = useCopyDeck();
  return (
    <Panel
      testID="planned-deck"
      style={[styles.panel, isLocked && styles.locked]}>
      <OptionHeading option={deck} number={number} />
      <DeckGrid
        cards={deck.cards}
        onPressCard={actions && (({cardId}) => actions.onExcludeCard(cardId))}
      />
      <OptionEvidence option={deck} />
      <Row>
        <IconButton
          icon={isLocked ? Lock : LockOpen}
          variant={isLocked ? 'gold' : 'blue'}
          label={t(`warDecks.builder.${isLocked ? 'unlock' : 'lock'}`, {
            number,
          })}
          isDisabled={!actions}
          onPress={() => actions?.onToggleLock()}
        />
        <Button
          isFlexible
          size="small"
          variant="blue"
          label={t('warDecks.builder.alternatives')}
          accessibilityLabel={t('warDecks.builder.alternativesLabel', {number})}
          isDisabled={!actions}
          onPress={() => actions?.onShowAlternatives()}
        />
        <Button
          isFlexible
          size="small"
          label={t('warDecks.copy')}
          accessibilityLabel={t('warDecks.copyLabel', {number})}
          onPress={() => copyDeck({cards: deck.cards, towerTroopId: null})}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm},
  locked: {borderColor: colors.gold},
});
