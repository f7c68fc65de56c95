import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import Swords from 'lucide-react-native/icons/swords';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CoachPlanStep} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {RankBadge} from '~/components/ui/badge';
import {Inset} from '~/components/ui/inset';
import {Panel} from '~/components/ui/panel';
import {
  ScalePressable,
  WIDE_PRESSED_SCALE,
} from '~/components/ui/scalePressable';
import {colors, spacing} from '~/theme';
import {FindingPicture} from './findingPicture';
import {useOpenCitation} from './useOpenCitation';

const ICON_BY_KIND: Partial<Record<CoachPlanStep['kind'], LucideIcon>> = {
  stopAfterLosses: Coffee,
  limitSession: Coffee,
  cutLeak: Droplet,
};

interface PlanPanelProps {
  steps: CoachPlanStep[];
}

export function PlanPanel({steps}: PlanPanelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Panel
      title={t('coach.plan.title')}
      info={t('coach.plan.info')}
      style={styles.panel}>
      {steps.map((step, index) => (
        <PlanStep key={step.text} step={step} number={index + 1} />
      ))}
    </Panel>
  );
}

interface PlanStepProps {
  step: CoachPlanStep;
  number: number;
}

function PlanStep({step, number}: PlanStepProps): ReactElement {
  const openCitation = useOpenCitation();
  const hasBattles = step.battleIds.length > 0;
  const content = (
    <Inset style={styles.step}>
      <View>
        <FindingPicture
          cardId={step.cardId}
          icon={ICON_BY_KIND[step.kind] ?? Swords}
          iconColor={step.kind === 'cutLeak' ? 'elixir' : 'gold'}
        />
        <View style={styles.number}>
          <RankBadge isHighlighted rank={number} />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">{step.text}</AppText>
        <AppText variant="caption">{step.reason}</AppText>
      </View>
      {hasBattles && <ChevronRight size={16} color={colors.textSecondary} />}
    </Inset>
  );
  return hasBattles ? (
    <ScalePressable
      testID="plan-step"
      onPress={() => openCitation(step.text, step)}
      pressedScale={WIDE_PRESSED_SCALE}>
      {content}
    </ScalePressable>
  ) : (
    <View accessible testID="plan-step">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm, borderColor: colors.gold},
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  number: {
    position: 'absolute',
    top: -9,
    left: -12,
    transform: [{scale: 0.8}],
  },
  texts: {flex: 1, gap: 2},
});
