import Droplets from 'lucide-react-native/icons/droplets';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatSigned, joinDetails} from '~/domain/format';
import {getPenalty} from '~/domain/trainer/mistakes';
import {
  formatRoundTime,
  type TrainerResult,
} from '~/domain/trainer/trainerResult';
import {AppText} from '../ui/appText';
import {Banner} from '../ui/banner';
import {ListRow} from '../ui/listRow';
import {Panel} from '../ui/panel';

const ICON_PROPS_BY_KIND = {
  leak: {icon: Droplets, iconColor: 'loss'},
  overCommit: {icon: ShieldOff, iconColor: 'gold'},
} as const;

interface MistakeListProps {
  mistakes: TrainerResult['mistakes'];
  onSelect(time: number): void;
}

export function MistakeList({
  mistakes,
  onSelect,
}: MistakeListProps): ReactElement {
  const {t} = useTranslation();
  if (mistakes.length === 0) {
    return <Banner tone="success" title={t('trainer.result.flawless')} />;
  }
  return (
    <Panel isFlush title={t('trainer.result.mistakes')}>
      {mistakes.map((mistake, index) => (
        <ListRow
          key={index}
          index={index}
          {...ICON_PROPS_BY_KIND[mistake.kind]}
          title={joinDetails(
            formatRoundTime(mistake.t),
            t(`trainer.result.${mistake.kind}`),
          )}
          subtitle={mistake.note}
          trailing={
            <AppText variant="figureSmall" color="loss">
              {formatSigned(-getPenalty(mistake), 0)}
            </AppText>
          }
          onPress={() => onSelect(mistake.t)}
        />
      ))}
    </Panel>
  );
}
