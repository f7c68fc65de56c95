import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Battle} from '~/api/schema';
import {formatTimeAgo, joinDetails} from '~/domain/format';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {COLOR_BY_RESULT} from '../battles/battleLabels';
import {AppText} from '../ui/appText';
import {ListRow} from '../ui/listRow';
import {Panel} from '../ui/panel';

interface OpponentsPanelProps {
  battles: Battle[];
}

export function OpponentsPanel({battles}: OpponentsPanelProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Panel isFlush title={t('players.lookup.opponents')}>
      {battles.map(({id, oppTag, oppName, time, result}, index) => (
        <ListRow
          key={id}
          index={index + 1}
          title={oppName}
          subtitle={joinDetails(oppTag, formatTimeAgo(time))}
          trailing={
            <AppText variant="figureSmall" color={COLOR_BY_RESULT[result]}>
              {t(`session.battle.results.${result}`)}
            </AppText>
          }
          onPress={() =>
            navigation.navigate('PlayerProfile', {playerTag: oppTag})
          }
        />
      ))}
    </Panel>
  );
}
