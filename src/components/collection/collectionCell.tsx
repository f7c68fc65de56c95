import Star from 'lucide-react-native/icons/star';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {OwnedCard} from '~/api/schema';
import type {CollectionCard} from '~/domain/collection';
import {i18n} from '~/i18n/i18n';
import {colors} from '~/theme';
import {FormBadge} from '../cards/cardLabels';
import {CardTile} from '../cards/cardTile';
import {AppText} from '../ui/appText';
import {Row} from '../ui/row';
import {ScalePressable} from '../ui/scalePressable';
import {CopiesBar} from './copiesBar';

interface CollectionCellProps {
  card: CollectionCard;
  width: number;
  onPress(card: CollectionCard): void;
}

export const CollectionCell = memo(function CollectionCellContent({
  card,
  width,
  onPress,
}: CollectionCellProps): ReactElement {
  const {owned} = card;
  return (
    <ScalePressable
      testID="collectionCell"
      aria-label={describeCard(card)}
      onPress={() => onPress(card)}
      style={[styles.cell, {width}]}>
      <View aria-hidden>
        <CardTile
          cardId={card.id}
          width={width}
          evolutionLevel={owned?.evolutionLevel}
          isHero={owned?.isHero && !owned.evolutionLevel}
          isDimmed={!owned}
        />
        {owned?.evolutionLevel === 1 && owned.isHero && (
          <View style={styles.secondBadge}>
            <FormBadge form="hero" />
          </View>
        )}
      </View>
      {owned ? (
        <CardProgress owned={owned} />
      ) : (
        <AppText variant="caption" isCentered allowFontScaling={false}>
          {i18n.t('stats.collection.notFound')}
        </AppText>
      )}
    </ScalePressable>
  );
});

interface CardProgressProps {
  owned: OwnedCard;
}

function CardProgress({owned}: CardProgressProps): ReactElement {
  const {level, masteryLevel, count, nextUpgrade} = owned;
  return (
    <>
      <Row style={styles.figures}>
        <AppText variant="caption" color="text" allowFontScaling={false}>
          {i18n.t('stats.collection.shortLevel', {level})}
        </AppText>
        {masteryLevel > 0 && (
          <Row style={styles.mastery}>
            <Star size={10} color={colors.gold} fill={colors.gold} />
            <AppText variant="caption" color="gold" allowFontScaling={false}>
              {masteryLevel}
            </AppText>
          </Row>
        )}
      </Row>
      <CopiesBar
        progress={nextUpgrade && count / nextUpgrade.copies}
        label={
          nextUpgrade
            ? `${count}/${nextUpgrade.copies}`
            : i18n.t('stats.collection.max')
        }
      />
    </>
  );
}

function describeCard({name, owned}: CollectionCard): string {
  if (!owned) {
    return `${name}, ${i18n.t('stats.collection.notFound')}`;
  }
  return [
    name,
    i18n.t('decks.card.level', {level: owned.level}),
    owned.evolutionLevel === 1 && i18n.t('decks.card.forms.evolution'),
    owned.isHero && i18n.t('decks.card.forms.hero'),
    i18n.t('stats.collection.mastery', {level: owned.masteryLevel}),
    owned.nextUpgrade
      ? i18n.t('stats.collection.copies', {
          held: owned.count,
          needed: owned.nextUpgrade.copies,
        })
      : i18n.t('stats.card.maxed'),
  ]
    .filter(Boolean)
    .join(', ');
}

const styles = StyleSheet.create({
  cell: {alignSelf: 'center', gap: 2, paddingTop: 5, paddingBottom: 9},
  secondBadge: {position: 'absolute', top: 15, left: 0, right: 0},
  figures: {justifyContent: 'center', columnGap: 3},
  mastery: {columnGap: 1},
});
