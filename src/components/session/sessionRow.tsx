import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLOR_BY_RESULT} from '~/components/battles/battleLabels';
import {TrophyChange} from '~/components/battles/trophyChange';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {Inset} from '~/components/ui/inset';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {getScoreColor} from '~/components/ui/scoreRing';
import {formatDateTime} from '~/domain/format';
import {getEndedAt, type Session} from '~/domain/sessions';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {colors, radii, spacing} from '~/theme';
import {SessionActions} from './sessionActions';
import {useSessionName} from './sessionLabels';

interface SessionRowProps {
  session: Session;
}

export function SessionRow({session}: SessionRowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const name = useSessionName(session);
  const {score, wins, losses, netTrophies} = session;
  const isLive = getEndedAt(session, Date.now()) === null;

  return (
    <Panel isFlush testID="session-row">
      <ListRow
        title={name}
        subtitle={formatDateTime(session.startedAt)}
        badge={isLive && <Badge tone="win" label={t('session.history.live')} />}
        leading={
          <Inset style={styles.score}>
            <AppText variant="figure" color={getScoreColor(score)}>
              {score}
            </AppText>
            <AppText variant="caption">{t('session.score.label')}</AppText>
          </Inset>
        }
        trailing={
          <Row gap="xs">
            {netTrophies !== null && <TrophyChange change={netTrophies} />}
            <ChevronRight size={20} color={colors.textSecondary} />
          </Row>
        }
        onPress={() =>
          navigation.navigate('SessionDetail', {
            battleId: session.battles[0].id,
          })
        }
      />
      <Row style={styles.footer}>
        <AppText variant="caption" color="text">
          {t('session.history.record', {wins, losses})}
        </AppText>
        <View aria-hidden style={styles.results}>
          {session.battles.map(battle => (
            <View
              key={battle.id}
              style={[
                styles.result,
                {backgroundColor: colors[COLOR_BY_RESULT[battle.result]]},
              ]}
            />
          ))}
        </View>
        <SessionActions session={session} variant="plain" />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  score: {minWidth: 54, alignItems: 'center', padding: spacing.xs},
  footer: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    backgroundColor: colors.panelStripe,
  },
  // Reversed, so that the first battle is on the left.
  results: {
    flex: 1,
    flexDirection: 'row-reverse',
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
  },
  result: {flex: 1, maxWidth: 14, height: 10, borderRadius: radii.sm / 2},
});
