import CircleCheck from 'lucide-react-native/icons/circle-check';
import Circle from 'lucide-react-native/icons/circle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {Row} from '~/components/ui/row';
import {ScalePressable} from '~/components/ui/scalePressable';
import {Skeleton, SkeletonGroup} from '~/components/ui/skeleton';
import {surfaceStyles} from '~/components/ui/surfaceStyles';
import {formatPercent} from '~/domain/format';
import {calculateYearlySaving} from '~/domain/plans';
import type {Plan, PlanId} from '~/services/billingService';
import {colors, radii, spacing} from '~/theme';

const PLAN_HEIGHT = 104;

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PlanId;
  onSelect(planId: PlanId): void;
}

export function PlanPicker({
  plans,
  selectedId,
  onSelect,
}: PlanPickerProps): ReactElement {
  const {t} = useTranslation();
  const saving = calculateYearlySaving(plans);

  return (
    <View
      role="radiogroup"
      aria-label={t('account.paywall.plansLabel')}
      style={styles.plans}>
      {plans.map(({id, displayPrice}) => {
        const isSelected = id === selectedId;
        const Mark = isSelected ? CircleCheck : Circle;
        const color = isSelected ? 'gold' : 'textSecondary';
        return (
          <ScalePressable
            key={id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(id)}
            style={[
              surfaceStyles.raised,
              styles.plan,
              isSelected && styles.selectedPlan,
            ]}>
            <Row gap="xs">
              <Mark size={18} color={colors[color]} strokeWidth={2.6} />
              <AppText variant="label" color={color}>
                {t(`account.plans.${id}.name`)}
              </AppText>
            </Row>
            {/* The display font lacks many currency signs. */}
            <AppText variant="heading" isCentered style={styles.price}>
              {displayPrice}
            </AppText>
            <AppText variant="caption">
              {t(`account.plans.${id}.period`)}
            </AppText>
            {id === 'pro_yearly' && saving !== null && (
              <View style={styles.saving}>
                <Badge
                  tone="gold"
                  label={t('account.paywall.saving', {
                    percent: formatPercent(saving, 0),
                  })}
                />
              </View>
            )}
          </ScalePressable>
        );
      })}
    </View>
  );
}

export function PlanPickerSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.plans}>
        <Skeleton
          height={PLAN_HEIGHT}
          radius={radii.panel}
          style={styles.column}
        />
        <Skeleton
          height={PLAN_HEIGHT}
          radius={radii.panel}
          style={styles.column}
        />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  plans: {flexDirection: 'row', gap: spacing.md, paddingTop: spacing.sm},
  column: {flex: 1},
  plan: {
    flex: 1,
    minHeight: PLAN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    overflow: 'visible',
  },
  selectedPlan: {borderColor: colors.gold},
  price: {fontSize: 24, lineHeight: 32},
  saving: {position: 'absolute', top: -11},
});
