import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '~/components/ui/appText';
import {Row} from '~/components/ui/row';
import {formatSigned} from '~/domain/format';
import {colors} from '~/theme';
import {getSignColor} from './battleLabels';

interface TrophyChangeProps {
  change: number;
}

export function TrophyChange({change}: TrophyChangeProps): ReactElement {
  const {t} = useTranslation();
  const figure = formatSigned(change, 0);
  return (
    <Row
      gap="xs"
      accessible
      aria-label={t('session.netTrophies', {change: figure})}>
      <Trophy size={15} color={colors.gold} strokeWidth={2.6} />
      <AppText variant="label" color={getSignColor(change)}>
        {figure}
      </AppText>
    </Row>
  );
}
