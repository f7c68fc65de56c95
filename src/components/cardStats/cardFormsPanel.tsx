import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CardDetail} from '~/api/schema';
import {CardTile} from '~/components/cards/cardTile';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {createDeckCard} from '~/domain/deckSlots';
import {formatPercent, joinDetails} from '~/domain/format';
import {getWinRateColor} from '~/theme';

interface CardFormsPanelProps {
  detail: CardDetail;
}

/** Renders nothing for a card that was only played in its base form. */
export function CardFormsPanel({
  detail,
}: CardFormsPanelProps): ReactElement | null {
  const {t} = useTranslation();
  if (detail.forms.every(({form}) => form === 'base')) {
    return null;
  }
  return (
    <Panel isFlush title={t('cards.detail.formsTitle')}>
      {detail.forms.map(({form, share, battles, winRate, isLowData}, index) => (
        <ListRow
          key={form}
          index={index + 1}
          leading={
            <View aria-hidden>
              <CardTile {...createDeckCard(detail.cardId, form)} width={34} />
            </View>
          }
          title={t(`cards.detail.forms.${form}`)}
          badge={
            isLowData && <Badge tone="warning" label={t('common.lowData')} />
          }
          subtitle={joinDetails(
            t('cards.detail.formShare', {share: formatPercent(share, 0)}),
            t('common.battleCount', {count: battles}),
          )}
          trailing={
            <AppText
              variant="figure"
              color={
                isLowData
                  ? 'text'
                  : getWinRateColor(winRate, detail.averageWinRate)
              }>
              {formatPercent(winRate)}
            </AppText>
          }
        />
      ))}
    </Panel>
  );
}
