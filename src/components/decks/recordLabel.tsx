import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';
import {AppText} from '../ui/appText';

interface RecordLabelProps extends ViewProps {
  title: string;
  battles: number;
  isLowData: boolean;
}

/** The name of a record above its sample size. */
export function RecordLabel({
  title,
  battles,
  isLowData,
  ...viewProps
}: RecordLabelProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View {...viewProps}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="caption" color={isLowData ? 'gold' : undefined}>
        {t(isLowData ? 'decks.lowDataBattles' : 'common.battleCount', {
          count: battles,
        })}
      </AppText>
    </View>
  );
}
