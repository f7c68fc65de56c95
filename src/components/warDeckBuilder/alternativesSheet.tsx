import Shuffle from 'lucide-react-native/icons/shuffle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {WarDeckOption} from '~/api/schema';
import {DeckStrip} from '~/components/decks/deckStrip';
import {AppText} from '~/components/ui/appText';
import {EmptyState} from '~/components/ui/emptyState';
import {Panel} from '~/components/ui/panel';
import {Sheet} from '~/components/ui/sheet';
import {colors, spacing} from '~/theme';
import {OptionEvidence, OptionHeading} from './optionHeading';

interface AlternativesSheetProps {
  alternatives: WarDeckOption[];
  onPick(option: WarDeckOption): void;
  onClose(): void;
}

export function AlternativesSheet({
  alternatives,
  onPick,
  onClose,
}: AlternativesSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible
      title={t('warDecks.builder.alternativesTitle')}
      onClose={onClose}>
      {alternatives.length === 0 ? (
        <EmptyState
          icon={Shuffle}
          title={t('warDecks.builder.noAlternatives')}
          message={t('warDecks.builder.noAlternativesMessage')}
        />
      ) : (
        <AppText variant="caption">
          {t('warDecks.builder.alternativesHint')}
        </AppText>
      )}
      {alternatives.map(option => (
        <Panel
          key={option.deckKey}
          accessibilityLabel={t('warDecks.builder.useAlternative', {
            name: option.name,
          })}
          onPress={() => onPick(option)}
          style={styles.option}>
          <OptionHeading option={option} />
          <DeckStrip cards={option.cards} />
          <OptionEvidence option={option} />
        </Panel>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {gap: spacing.sm, backgroundColor: colors.panelStripe},
});
