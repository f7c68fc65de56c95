import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {DeckStrip} from '~/components/decks/deckStrip';
import {AppText} from '~/components/ui/appText';
import {Button} from '~/components/ui/button';
import {IconButton} from '~/components/ui/iconButton';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {
  ScalePressable,
  WIDE_PRESSED_SCALE,
} from '~/components/ui/scalePressable';
import {formatDecimal, formatTimeAgo, joinDetails} from '~/domain/format';
import {getSavedDeckName, type SavedDeck} from '~/domain/savedDeck';
import {spacing} from '~/theme';

interface SavedDeckRowProps {
  deck: SavedDeck;
  onOpen(): void;
  onEdit(): void;
  onCopy(): void;
  onRename(): void;
  onDelete(): void;
}

export function SavedDeckRow({
  deck,
  onOpen,
  onEdit,
  onCopy,
  onRename,
  onDelete,
}: SavedDeckRowProps): ReactElement {
  const {t} = useTranslation();
  const name = getSavedDeckName(deck, useCardCatalog());

  return (
    <Panel testID="saved-deck" style={styles.content}>
      <ScalePressable
        aria-label={t('builder.savedDecks.open', {name})}
        pressedScale={WIDE_PRESSED_SCALE}
        onPress={() => onOpen()}
        style={styles.content}>
        <View>
          <AppText variant="heading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption">
            {joinDetails(
              t('builder.averageElixir', {
                elixir: formatDecimal(deck.avgElixir),
              }),
              t(`builder.savedDecks.sources.${deck.source}`),
              formatTimeAgo(deck.updatedAt),
            )}
          </AppText>
        </View>
        <DeckStrip cards={deck.cards} />
      </ScalePressable>
      <Row gap="xs">
        <IconButton
          variant="plain"
          icon={Trash}
          label={t('builder.savedDecks.deleteLabel', {name})}
          onPress={onDelete}
        />
        <IconButton
          variant="plain"
          icon={Pencil}
          label={t('builder.savedDecks.renameLabel', {name})}
          onPress={onRename}
        />
        <Button
          isFlexible
          size="small"
          variant="blue"
          label={t('builder.savedDecks.edit')}
          accessibilityLabel={t('builder.savedDecks.editLabel', {name})}
          onPress={onEdit}
        />
        <Button
          isFlexible
          size="small"
          label={t('builder.copy')}
          accessibilityLabel={t('builder.savedDecks.copyLabel', {name})}
          onPress={onCopy}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
});
