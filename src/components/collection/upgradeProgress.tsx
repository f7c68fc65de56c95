import Coins from 'lucide-react-native/icons/coins';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatCount} from '~/domain/format';
import {colors, spacing} from '~/theme';
import {AppText} from '../ui/appText';
import {ProgressBar} from '../ui/progressBar';
import {Row} from '../ui/row';

interface UpgradeProgressProps {
  copiesHeld: number;
  copiesNeeded: number;
  gold: number;
}

/** The copies and the gold that an upgrade takes. */
export function UpgradeProgress({
  copiesHeld,
  copiesNeeded,
  gold,
}: UpgradeProgressProps): ReactElement {
  const {t} = useTranslation();
  const isReady = copiesHeld >= copiesNeeded;
  return (
    <View style={styles.progress}>
      <ProgressBar
        progress={copiesHeld / copiesNeeded}
        color={isReady ? 'win' : 'blue'}
        height={8}
      />
      <Row isWrapping style={styles.figures}>
        <AppText variant="caption" color={isReady ? 'win' : 'text'}>
          {t('stats.collection.copies', {
            held: copiesHeld,
            needed: copiesNeeded,
          })}
        </AppText>
        <Row gap="xs" accessible aria-label={t('stats.card.gold', {gold})}>
          <Coins size={14} color={colors.gold} strokeWidth={2.6} />
          <AppText variant="label" color="gold">
            {formatCount(gold)}
          </AppText>
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {gap: spacing.xs},
  figures: {justifyContent: 'space-between'},
});
