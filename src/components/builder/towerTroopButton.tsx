import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import {useLinkedProfile} from '~/api/players';
import {CardTile} from '~/components/cards/cardTile';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {ScalePressable} from '~/components/ui/scalePressable';
import {Sheet} from '~/components/ui/sheet';
import {DEFAULT_TOWER_TROOP_ID} from '~/domain/deckLink';
import {colors, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, spacing} from '~/theme';

interface TowerTroopButtonProps {
  /** Null stands for the one that the linked player has equipped. */
  towerTroopId: number | null;
  onChange(towerTroopId: number): void;
}

export function TowerTroopButton({
  towerTroopId,
  onChange,
}: TowerTroopButtonProps): ReactElement {
  const {t} = useTranslation();
  const catalog = useCardCatalog();
  const profile = useLinkedProfile();
  const [isOpen, setIsOpen] = useState(false);
  const selectedTroop = catalog.getCard(
    towerTroopId ?? profile?.towerTroopId ?? DEFAULT_TOWER_TROOP_ID,
  );

  function describeOwnership(troopId: number): string | undefined {
    const ownedTroop = profile?.towerTroops.find(
      troop => troop.towerTroopId === troopId,
    );
    return ownedTroop
      ? t('builder.towerTroop.level', {level: ownedTroop.level})
      : profile && t('builder.towerTroop.notOwned');
  }

  return (
    <>
      <ScalePressable
        aria-label={t('builder.towerTroop.label', {name: selectedTroop.name})}
        onPress={() => setIsOpen(true)}
        style={styles.button}>
        <CardTile cardId={selectedTroop.id} width={26} />
        <AppText
          variant="caption"
          color="text"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.name}>
          {selectedTroop.name}
        </AppText>
      </ScalePressable>
      <Sheet
        isVisible={isOpen}
        title={t('builder.towerTroop.title')}
        onClose={() => setIsOpen(false)}>
        <Panel isFlush>
          {catalog.towerTroops.map((troop, index) => (
            <ListRow
              key={troop.id}
              index={index}
              title={troop.name}
              subtitle={describeOwnership(troop.id)}
              leading={<CardTile cardId={troop.id} width={40} />}
              trailing={
                troop.id === selectedTroop.id ? (
                  <Badge
                    tone="gold"
                    icon={Check}
                    label={t('builder.towerTroop.selected')}
                  />
                ) : (
                  <Circle size={20} color={colors.textSecondary} />
                )
              }
              onPress={() => {
                onChange(troop.id);
                setIsOpen(false);
              }}
            />
          ))}
        </Panel>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  name: {flex: 1},
});
