import Crown from 'lucide-react-native/icons/crown';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Battle} from '~/api/schema';
import {AppText} from '~/components/ui/appText';
import {Inset} from '~/components/ui/inset';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {colors, spacing, type ColorName} from '~/theme';
import {COLOR_BY_RESULT, formatCrowns, getTeamName} from './battleLabels';
import {TrophyChange} from './trophyChange';

const CROWNS_TO_WIN_BATTLE = 3;
const ROUNDS_TO_WIN_DUEL = 2;

interface BattleResultPanelProps {
  battle: Battle;
}

export function BattleResultPanel({
  battle,
}: BattleResultPanelProps): ReactElement {
  const {t} = useTranslation();
  const isDuel = battle.rounds.length > 0;
  const maxCrowns = isDuel ? ROUNDS_TO_WIN_DUEL : CROWNS_TO_WIN_BATTLE;
  return (
    <Panel>
      <Row gap="md" style={styles.heading}>
        <AppText
          variant="figureLarge"
          role="heading"
          color={COLOR_BY_RESULT[battle.result]}>
          {t(`session.battle.results.${battle.result}`)}
        </AppText>
        {battle.trophyChange !== null && (
          <TrophyChange change={battle.trophyChange} />
        )}
      </Row>
      <Row style={styles.sides}>
        <Side
          name={getTeamName(battle.playerName, battle.teammate)}
          crowns={battle.myCrowns}
          maxCrowns={maxCrowns}
          color="blue"
        />
        <View style={styles.score}>
          <AppText variant="figureLarge">{formatCrowns(battle)}</AppText>
          <AppText variant="caption">
            {t(isDuel ? 'session.battle.rounds' : 'session.battle.crowns')}
          </AppText>
        </View>
        <Side
          name={getTeamName(battle.oppName, battle.oppTeammate)}
          crowns={battle.oppCrowns}
          maxCrowns={maxCrowns}
          color="loss"
        />
      </Row>
    </Panel>
  );
}

interface SideProps {
  name: string;
  crowns: number;
  maxCrowns: number;
  color: ColorName;
}

function Side({name, crowns, maxCrowns, color}: SideProps): ReactElement {
  return (
    <Inset style={[styles.side, {borderBottomColor: colors[color]}]}>
      <Row gap="xs" aria-hidden>
        {Array.from({length: maxCrowns}, (_, index) => {
          const crownColor =
            index < crowns ? colors.gold : colors.panelHighlight;
          return (
            <Crown
              key={index}
              size={20}
              color={crownColor}
              fill={index < crowns ? crownColor : colors.transparent}
            />
          );
        })}
      </Row>
      <AppText variant="label" isCentered numberOfLines={3}>
        {name}
      </AppText>
    </Inset>
  );
}

const styles = StyleSheet.create({
  heading: {justifyContent: 'center'},
  sides: {alignItems: 'stretch'},
  score: {alignItems: 'center', justifyContent: 'center'},
  side: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderBottomWidth: 3,
  },
});
