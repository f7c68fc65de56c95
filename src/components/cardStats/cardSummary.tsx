import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLinkedProfile} from '~/api/players';
import type {Card, CardDetail} from '~/api/schema';
import {CardTile} from '~/components/cards/cardTile';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {StatRow, StatTile} from '~/components/ui/statTile';
import {
  formatCompactCount,
  formatDecimal,
  formatPercent,
  joinDetails,
  MISSING_FIGURE,
} from '~/domain/format';
import {getWinRateColor, spacing} from '~/theme';

interface CardSummaryProps {
  card: Card;
  /** Undefined until it has loaded. */
  detail: CardDetail | undefined;
}

export function CardSummary({card, detail}: CardSummaryProps): ReactElement {
  const {t} = useTranslation();
  const profile = useLinkedProfile();
  const ownedCard = profile?.cards.find(each => each.cardId === card.id);
  const record = detail?.record;

  return (
    <Panel>
      <Row gap="md">
        <CardTile cardId={card.id} width={92} />
        <View style={styles.facts}>
          <AppText variant="heading">
            {joinDetails(
              t(`cards.rarities.${card.rarity}`),
              card.type && t(`cards.types.${card.type}`),
            )}
          </AppText>
          <Row isWrapping gap="xs">
            {card.roles.map(role => (
              <Badge key={role} label={t(`cards.roles.${role}`)} />
            ))}
            {card.hasEvolution && (
              <Badge
                tone="evolution"
                label={t('decks.card.badges.evolution')}
              />
            )}
            {card.hasHero && (
              <Badge tone="gold" label={t('decks.card.badges.hero')} />
            )}
          </Row>
          {profile && (
            <AppText
              variant="label"
              color={ownedCard ? 'gold' : 'textSecondary'}>
              {ownedCard
                ? t('cards.detail.yourLevel', {level: ownedCard.level})
                : t('cards.detail.notOwned')}
            </AppText>
          )}
        </View>
      </Row>
      <StatRow>
        <StatTile
          value={formatPercent(record?.winRate ?? null)}
          color={
            record && !detail.isLowData
              ? getWinRateColor(record.winRate, detail.averageWinRate)
              : 'text'
          }
          label={
            record
              ? t('cards.detail.winRateWithMargin', {
                  margin: formatDecimal(record.margin * 100),
                })
              : t('common.winRate')
          }
        />
        <StatTile
          value={formatPercent(detail?.usage ?? null)}
          color="blue"
          label={t('cards.usage')}
        />
        <StatTile
          value={detail ? formatCompactCount(detail.battles) : MISSING_FIGURE}
          label={t('common.battles')}
        />
      </StatRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  facts: {flex: 1, gap: spacing.sm},
});
