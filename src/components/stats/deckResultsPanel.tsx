import Copy from 'lucide-react-native/icons/copy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {formatPercent, joinDetails} from '~/domain/format';
import type {DeckResults} from '~/domain/playerResults';
import {getDefaultDeckName} from '~/domain/savedDeck';
import {useCopyDeck} from '~/hooks/useCopyDeck';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {colors, MIN_TOUCH_SIZE, spacing} from '~/theme';
import {ShowAllButton} from '../deckDetail/showAllButton';
import {DeckStrip} from '../decks/deckStrip';
import {AppText} from '../ui/appText';
import {IconButton} from '../ui/iconButton';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {ScalePressable, WIDE_PRESSED_SCALE} from '../ui/scalePressable';
import {formatRecord, getRecordColor} from './resultLabels';

const COLLAPSED_COUNT = 3;
const EXPANDED_COUNT = 15;

interface DeckResultsPanelProps {
  title: string;
  results: DeckResults[];
}

export function DeckResultsPanel({
  title,
  results,
}: DeckResultsPanelProps): ReactElement | null {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const listed = results.slice(0, EXPANDED_COUNT);
  if (listed.length === 0) {
    return null;
  }
  return (
    <Panel isFlush title={title} info={t('players.decks.info')}>
      {(isExpanded ? listed : listed.slice(0, COLLAPSED_COUNT)).map(
        (record, index) => (
          <DeckResultsRow key={record.deckKey} record={record} index={index} />
        ),
      )}
      {listed.length > COLLAPSED_COUNT && (
        <View style={styles.footer}>
          <ShowAllButton
            label={t('players.decks.showMore', {
              count: listed.length - COLLAPSED_COUNT,
            })}
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        </View>
      )}
    </Panel>
  );
}

interface DeckResultsRowProps {
  record: DeckResults;
  index: number;
}

function DeckResultsRow({record, index}: DeckResultsRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const copyDeck = useCopyDeck();
  const {deck} = record;
  const name = getDefaultDeckName(deck, useCardCatalog());
  return (
    <View testID="deckResults" style={index % 2 === 0 && styles.striped}>
      <ScalePressable
        onPress={() => navigation.push('DeckDetail', {deck})}
        pressedScale={WIDE_PRESSED_SCALE}
        style={styles.content}>
        <Row style={styles.heading}>
          <View style={styles.texts}>
            <AppText variant="label">{name}</AppText>
            <AppText variant="caption">
              {joinDetails(
                formatRecord(record),
                record.isLowData && t('common.lowData'),
              )}
            </AppText>
          </View>
          <AppText variant="figure" color={getRecordColor(record)}>
            {formatPercent(record.winRate, 0)}
          </AppText>
        </Row>
        <DeckStrip
          cards={deck.cards}
          getTileProps={() => ({level: undefined})}
        />
      </ScalePressable>
      <IconButton
        variant="green"
        icon={Copy}
        label={t('decks.copy.named', {name})}
        onPress={() => copyDeck(deck)}
        style={styles.copy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  striped: {backgroundColor: colors.panelStripe},
  content: {padding: spacing.md, paddingTop: spacing.sm, gap: spacing.sm},
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    marginRight: MIN_TOUCH_SIZE + spacing.sm,
  },
  texts: {flex: 1},
  copy: {position: 'absolute', top: spacing.sm, right: spacing.md},
  footer: {padding: spacing.md},
});
