import Droplets from 'lucide-react-native/icons/droplets';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Battle} from '~/api/schema';
import {
  POINTS_PER_LEAKED_SECOND,
  POINTS_PER_OVER_COMMIT,
} from '~/domain/trainer/mistakes';
import {useTrainerStore} from '~/store/trainerStore';
import {colors} from '~/theme';
import {DeckStrip} from '../decks/deckStrip';
import {AppText} from '../ui/appText';
import {Badge} from '../ui/badge';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';

const RULES = [
  {key: 'leakRule', Icon: Droplets, color: colors.elixir},
  {key: 'pushRule', Icon: ShieldAlert, color: colors.blue},
  {key: 'overCommitRule', Icon: ShieldOff, color: colors.gold},
] as const;

interface PracticePanelProps {
  battle: Battle;
}

export function PracticePanel({battle}: PracticePanelProps): ReactElement {
  const {t} = useTranslation();
  const bestScore = useTrainerStore(state => state.bestScore);
  const info = t('trainer.practice.info', {
    leakPoints: POINTS_PER_LEAKED_SECOND,
    overCommitPoints: POINTS_PER_OVER_COMMIT,
  });

  return (
    <Panel
      title={t('trainer.practice.title')}
      caption={t('trainer.practice.caption')}
      info={info}>
      {RULES.map(({key, Icon, color}) => (
        <Row key={key} gap="md">
          <Icon size={22} color={color} />
          <AppText style={styles.rule}>{t(`trainer.practice.${key}`)}</AppText>
        </Row>
      ))}
      <AppText variant="caption">{t('trainer.practice.yourDeck')}</AppText>
      <DeckStrip
        cards={battle.myCards}
        getTileProps={() => ({level: undefined})}
      />
      <AppText variant="caption">{t('trainer.practice.theirDeck')}</AppText>
      <DeckStrip
        cards={battle.oppCards}
        getTileProps={() => ({level: undefined})}
      />
      {bestScore !== null && (
        <Row>
          <Badge
            tone="gold"
            icon={Trophy}
            label={t('trainer.practice.personalBest', {score: bestScore})}
          />
        </Row>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  rule: {flex: 1},
});
