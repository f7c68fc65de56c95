import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CoachSwap} from '~/api/schema';
import {CardTile} from '~/components/cards/cardTile';
import {AppText} from '~/components/ui/appText';
import {Button} from '~/components/ui/button';
import {Inset} from '~/components/ui/inset';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {formatSigned} from '~/domain/format';
import {useCopyDeck} from '~/hooks/useCopyDeck';
import {useOpenInBuilder} from '~/hooks/useOpenInBuilder';
import {colors, spacing} from '~/theme';
import {CitationLink} from './citationLink';

const TILE_WIDTH = 70;

interface SwapPanelProps {
  swap: CoachSwap | null;
}

export function SwapPanel({swap}: SwapPanelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Panel title={t('coach.swap.title')} info={t('coach.swap.info')}>
      {swap ? (
        <SwapDetails swap={swap} />
      ) : (
        <AppText color="textSecondary">{t('coach.swap.none')}</AppText>
      )}
    </Panel>
  );
}

interface SwapDetailsProps {
  swap: CoachSwap;
}

function SwapDetails({swap}: SwapDetailsProps): ReactElement {
  const {t} = useTranslation();
  const copyDeck = useCopyDeck();
  const openInBuilder = useOpenInBuilder();
  return (
    <>
      <Inset style={styles.exchange}>
        <CardTile
          cardId={swap.removedCardId}
          level={swap.removedLevel}
          width={TILE_WIDTH}
        />
        <View style={styles.gain}>
          <ArrowRight size={26} color={colors.gold} strokeWidth={3} />
          <AppText variant="figureLarge" color="win">
            {formatSigned(100 * swap.winRateGain)}
          </AppText>
          <AppText variant="caption" isCentered>
            {t('coach.swap.gain')}
          </AppText>
        </View>
        <CardTile
          isSelected
          cardId={swap.addedCardId}
          level={swap.addedLevel}
          width={TILE_WIDTH}
        />
      </Inset>
      <AppText color="textSecondary">
        {t('coach.swap.against', {count: swap.opponentCount})}
        {swap.helpsAgainst !== null &&
          ` ${t('coach.swap.helpsAgainst', {name: swap.helpsAgainst})}`}
      </AppText>
      {swap.battleIds.length > 0 && (
        <CitationLink label={t('coach.swap.losses')} citation={swap} />
      )}
      <Row>
        <Button
          isFlexible
          size="small"
          variant="blue"
          label={t('coach.swap.builder')}
          onPress={() => openInBuilder(swap.deck)}
        />
        <Button
          isFlexible
          size="small"
          label={t('coach.swap.copy')}
          onPress={() => copyDeck(swap.deck)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  exchange: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.sm,
    paddingTop: spacing.lg,
  },
  gain: {flexShrink: 1, alignItems: 'center'},
});
