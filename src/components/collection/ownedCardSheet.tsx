import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isUpgradable, type CollectionCard} from '~/domain/collection';
import {joinDetails, MISSING_FIGURE} from '~/domain/format';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {spacing} from '~/theme';
import {CardTile} from '../cards/cardTile';
import {AppText} from '../ui/appText';
import {Badge} from '../ui/badge';
import {Button} from '../ui/button';
import {Inset} from '../ui/inset';
import {Row} from '../ui/row';
import {SectionHeader} from '../ui/sectionHeader';
import {Sheet} from '../ui/sheet';
import {StatRow, StatTile} from '../ui/statTile';
import {UpgradeProgress} from './upgradeProgress';

const TILE_WIDTH = 96;

interface OwnedCardSheetProps {
  card: CollectionCard;
  onClose(): void;
}

export function OwnedCardSheet({
  card,
  onClose,
}: OwnedCardSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {owned} = card;
  return (
    <Sheet
      isVisible
      title={card.name}
      onClose={onClose}
      actions={
        <Button
          isFlexible
          label={t('stats.card.openDetail')}
          onPress={() => {
            onClose();
            navigation.push('CardDetail', {cardId: card.id});
          }}
        />
      }>
      <Row gap="md">
        <CardTile cardId={card.id} width={TILE_WIDTH} isDimmed={!owned} />
        <View style={styles.facts}>
          <AppText variant="label">
            {joinDetails(
              t(`cards.rarities.${card.rarity}`),
              card.type && t(`cards.types.${card.type}`),
            )}
          </AppText>
          <StatRow>
            <StatTile
              value={owned?.level ?? MISSING_FIGURE}
              label={t('stats.collection.sort.level')}
            />
            <StatTile
              icon={Star}
              color="gold"
              value={owned?.masteryLevel ?? MISSING_FIGURE}
              label={t('stats.collection.sort.mastery')}
            />
          </StatRow>
          <Row isWrapping>
            {card.hasEvolution && (
              <FormStatus
                form="evolution"
                isOwned={owned?.evolutionLevel === 1}
              />
            )}
            {card.hasHero && (
              <FormStatus form="hero" isOwned={owned?.isHero === true} />
            )}
          </Row>
        </View>
      </Row>
      <Inset style={styles.nextLevel}>
        <NextLevel card={card} />
      </Inset>
    </Sheet>
  );
}

interface FormStatusProps {
  form: 'evolution' | 'hero';
  isOwned: boolean;
}

function FormStatus({form, isOwned}: FormStatusProps): ReactElement {
  const {t} = useTranslation();
  const ownedTone = form === 'hero' ? 'gold' : 'evolution';
  return (
    <Badge
      tone={isOwned ? ownedTone : 'neutral'}
      icon={isOwned ? Check : Lock}
      label={t(`stats.card.forms.${form}.${isOwned ? 'owned' : 'locked'}`)}
    />
  );
}

function NextLevel({card}: Pick<OwnedCardSheetProps, 'card'>): ReactElement {
  const {t} = useTranslation();
  const {owned, unlockArena} = card;
  if (!owned) {
    return (
      <SectionHeader
        title={t('stats.card.missing')}
        caption={
          unlockArena
            ? t('stats.card.unlockArena', {number: unlockArena})
            : undefined
        }
      />
    );
  }
  if (!owned.nextUpgrade) {
    return <SectionHeader title={t('stats.card.maxed')} />;
  }
  const {copies, gold} = owned.nextUpgrade;
  return (
    <>
      <SectionHeader
        title={t('stats.card.nextLevel', {level: owned.level + 1})}
        caption={
          isUpgradable(owned)
            ? t('stats.collection.filters.upgradable')
            : t('stats.card.copiesToGo', {count: copies - owned.count})
        }
      />
      <UpgradeProgress
        copiesHeld={owned.count}
        copiesNeeded={copies}
        gold={gold}
      />
    </>
  );
}

const styles = StyleSheet.create({
  facts: {flex: 1, gap: spacing.sm},
  nextLevel: {gap: spacing.sm},
});
