import Info from 'lucide-react-native/icons/info';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScalePressable} from '~/components/ui/scalePressable';
import {ScoreRing} from '~/components/ui/scoreRing';
import type {Session} from '~/domain/sessions';
import {colors} from '~/theme';
import {ScoreBreakdownDialog} from './scoreBreakdownDialog';

const MAX_RING_SIZE = 120;
/** What the two columns of tiles and the paddings beside the ring need. */
const RESERVED_WIDTH = 240;

interface SessionScoreButtonProps {
  session: Session;
}

/** The score ring, which opens the score's breakdown. */
export function SessionScoreButton({
  session,
}: SessionScoreButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const ringSize = useScoreRingSize();
  return (
    <>
      <ScalePressable
        aria-label={t('session.score.open', {score: session.score})}
        onPress={() => setIsBreakdownOpen(true)}>
        <ScoreRing
          score={session.score}
          label={t('session.score.label')}
          size={ringSize}
        />
        <View style={styles.hint}>
          <Info size={16} color={colors.textSecondary} strokeWidth={2.4} />
        </View>
      </ScalePressable>
      <ScoreBreakdownDialog
        isVisible={isBreakdownOpen}
        breakdown={session}
        onClose={() => setIsBreakdownOpen(false)}
      />
    </>
  );
}

export function useScoreRingSize(): number {
  return Math.min(MAX_RING_SIZE, useWindowDimensions().width - RESERVED_WIDTH);
}

const styles = StyleSheet.create({
  hint: {position: 'absolute', right: -3, bottom: -6},
});
