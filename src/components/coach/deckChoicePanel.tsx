import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CoachDeckChoice} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {Panel} from '~/components/ui/panel';
import {formatDecimal, formatPercent} from '~/domain/format';
import {spacing} from '~/theme';
import {getWinRate} from './coachLabels';
import {DeckOption} from './deckOption';

interface DeckChoicePanelProps {
  choice: CoachDeckChoice;
}

export function DeckChoicePanel({
  choice: {verdict, mode, opponentLevel, current, alternative},
}: DeckChoicePanelProps): ReactElement {
  const {t} = useTranslation();
  const isSwitch = verdict === 'switch' || verdict === 'switchBack';
  return (
    <Panel
      title={t('coach.deckChoice.title')}
      info={t('coach.deckChoice.info')}>
      <View style={styles.texts}>
        <AppText variant="figure" color={isSwitch ? 'gold' : 'win'}>
          {t(isSwitch ? 'coach.deckChoice.switch' : 'coach.deckChoice.stay')}
        </AppText>
        <AppText color="textSecondary">
          {t(`coach.deckChoice.verdicts.${verdict}`, {
            name: alternative?.name ?? '',
            ownWinRate: formatPercent(
              current.record && getWinRate(current.record),
              0,
            ),
          })}{' '}
          {t('coach.deckChoice.opponentLevel', {
            level: formatDecimal(opponentLevel),
          })}
        </AppText>
      </View>
      <DeckOption
        option={current}
        label={t('coach.deckChoice.current')}
        mode={mode}
        isRecommended={!isSwitch}
      />
      {alternative && (
        <DeckOption
          option={alternative}
          label={t('coach.deckChoice.alternative')}
          mode={mode}
          isRecommended={isSwitch}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({texts: {gap: spacing.xs}});
