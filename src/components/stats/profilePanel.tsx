import Shield from 'lucide-react-native/icons/shield';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PlayerProfile} from '~/api/schema';
import {
  formatCompactCount,
  formatCount,
  formatPercent,
  joinDetails,
} from '~/domain/format';
import {useIsNarrowScreen} from '~/hooks/useIsNarrowScreen';
import {colors, getWinRateColor, spacing} from '~/theme';
import {AppText} from '../ui/appText';
import {Badge} from '../ui/badge';
import {InfoButton} from '../ui/infoButton';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {ScoreRing} from '../ui/scoreRing';
import {StatRow, StatTile} from '../ui/statTile';

const NAMED_LEAGUES = [2, 3, 4, 5, 6, 7] as const;
const AVERAGE_SKILL_SCORE = 50;
const AVERAGE_SKILL_RANGE = 5;

interface ProfilePanelProps {
  profile: PlayerProfile;
}

/** A player's identity, trophies, skill score and lifetime record. */
export function ProfilePanel({profile}: ProfilePanelProps): ReactElement {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const league = NAMED_LEAGUES.find(each => each === profile.rankedLeague);
  return (
    <Panel>
      <Row gap="md">
        <View style={styles.identity}>
          <View>
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
              {profile.name}
            </AppText>
            <AppText variant="caption">
              {joinDetails(
                profile.tag,
                profile.clan?.name ?? t('players.profile.noClan'),
              )}
            </AppText>
          </View>
          <View>
            <Row accessible>
              <Trophy
                aria-label={t('players.profile.trophies')}
                size={28}
                color={colors.gold}
                strokeWidth={2.6}
              />
              <AppText
                testID="profileTrophies"
                variant={isNarrow ? 'figureLarge' : 'figureHuge'}
                color="gold">
                {formatCount(profile.trophies)}
              </AppText>
            </Row>
            <AppText variant="caption">
              {t('players.profile.arena', {
                number: profile.arenaNumber,
                name: profile.arenaName,
              })}
            </AppText>
          </View>
          {league && (
            <Row>
              <Badge
                tone="evolution"
                icon={Shield}
                label={t(`players.profile.leagues.league${league}`)}
              />
            </Row>
          )}
        </View>
        <ScoreRing
          score={profile.skillScore}
          label={t('players.profile.skill')}
          size={isNarrow ? 92 : 104}
        />
      </Row>
      <StatRow>
        <StatTile
          value={formatCount(profile.bestTrophies)}
          label={t('players.profile.bestTrophies')}
          color="gold"
        />
        <StatTile
          value={formatPercent(profile.winRate)}
          label={t('common.winRate')}
          color={getWinRateColor(profile.winRate)}
        />
        <StatTile
          value={formatCompactCount(profile.threeCrownWins)}
          label={t('players.profile.threeCrownWins')}
        />
      </StatRow>
      <Row gap="xs">
        <View style={styles.notes}>
          <AppText variant="caption" color="text">
            {t(
              `players.profile.skillLevels.${getSkillLevel(profile.skillScore)}`,
            )}
          </AppText>
          <AppText variant="caption">
            {t('players.profile.lifetimeRecord', {
              wins: profile.wins,
              losses: profile.losses,
            })}
          </AppText>
        </View>
        <InfoButton
          title={t('players.profile.skillTitle')}
          message={t('players.profile.skillInfo')}
        />
      </Row>
    </Panel>
  );
}

function getSkillLevel(
  score: number | null,
): 'unknown' | 'below' | 'average' | 'above' {
  if (score === null) {
    return 'unknown';
  }
  if (Math.abs(score - AVERAGE_SKILL_SCORE) <= AVERAGE_SKILL_RANGE) {
    return 'average';
  }
  return score > AVERAGE_SKILL_SCORE ? 'above' : 'below';
}

const styles = StyleSheet.create({
  identity: {flex: 1, gap: spacing.xs},
  name: {fontSize: 20, lineHeight: 26},
  notes: {flex: 1},
});
