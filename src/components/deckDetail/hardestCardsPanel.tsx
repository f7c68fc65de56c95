import Swords from 'lucide-react-native/icons/swords';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {MetaDeckDetail} from '~/api/schema';
import {formatCompactCount, formatSigned} from '~/domain/format';
import {useMeasuredWidth} from '~/hooks/useMeasuredWidth';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {colors} from '~/theme';
import {CardTile} from '../cards/cardTile';
import {PANEL_MARGIN} from '../decks/deckGrid';
import {AppText} from '../ui/appText';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';

const COLUMN_COUNT = 4;
const MAX_TILE_WIDTH = 66;

interface HardestCardsPanelProps {
  detail: MetaDeckDetail;
}

export function HardestCardsPanel({
  detail: {hardestCards, isHardestCardsLowData, mode},
}: HardestCardsPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [width, handleLayout] = useMeasuredWidth(PANEL_MARGIN);
  const tileWidth = Math.min(MAX_TILE_WIDTH, width / COLUMN_COUNT - 6);
  const hasCards = hardestCards.length > 0 && !isHardestCardsLowData;
  return (
    <Panel
      title={t('decks.detail.hardest.title')}
      caption={isHardestCardsLowData ? t('common.lowData') : undefined}
      info={t('decks.detail.hardest.info')}>
      {hasCards ? (
        <View onLayout={handleLayout} style={styles.columns}>
          {hardestCards.slice(0, COLUMN_COUNT).map(card => (
            <View key={card.cardId} style={styles.column}>
              <CardTile
                cardId={card.cardId}
                width={tileWidth}
                caption={t('decks.detail.hardest.points', {
                  points: formatSigned(card.winRateChange * 100),
                })}
                captionColor="loss"
                onPress={() =>
                  navigation.push('CardDetail', {cardId: card.cardId, mode})
                }
              />
              <Row
                accessible
                aria-label={t('common.battleCount', {count: card.battles})}
                gap="xs">
                <Swords size={12} color={colors.textSecondary} />
                <AppText variant="caption">
                  {formatCompactCount(card.battles)}
                </AppText>
              </Row>
            </View>
          ))}
        </View>
      ) : (
        <AppText color="textSecondary">
          {t(
            isHardestCardsLowData
              ? 'decks.detail.hardest.lowData'
              : 'decks.detail.hardest.empty',
          )}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
  column: {width: `${100 / COLUMN_COUNT}%`, alignItems: 'center'},
});
