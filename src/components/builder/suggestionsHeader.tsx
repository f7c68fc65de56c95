import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {SuggestionList} from '~/api/schema';
import type {PartialDeck} from '~/api/suggestions';
import {Banner} from '~/components/ui/banner';
import {Chip} from '~/components/ui/chip';
import {SectionHeader} from '~/components/ui/sectionHeader';
import {BuilderOptions} from './builderOptions';

interface SuggestionsHeaderProps {
  partialDeck: PartialDeck;
  list: SuggestionList | undefined;
  onPressAllCards(): void;
}

/** The list's title and options, and a note for each way in which its figures are a fallback. */
export function SuggestionsHeader({
  partialDeck: {cardIds, mode},
  list,
  onPressAllCards,
}: SuggestionsHeaderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <View>
        <SectionHeader
          title={t(
            cardIds.length === 0
              ? 'builder.suggestions.startTitle'
              : 'builder.suggestions.title',
          )}
          info={t('builder.suggestions.info')}
          action={
            <Chip
              icon={Search}
              label={t('builder.allCards')}
              onPress={onPressAllCards}
            />
          }
        />
        <BuilderOptions />
      </View>
      {list && list.mode !== mode && (
        <Banner
          title={t('builder.suggestions.emptyModeTitle', {
            mode: t(`common.modes.${mode}`),
          })}
          message={t('builder.suggestions.emptyModeMessage')}
        />
      )}
      {list?.basis === 'pairs' && list.items.length > 0 && (
        <Banner
          title={t('builder.suggestions.pairsTitle')}
          message={t('builder.suggestions.pairsMessage')}
        />
      )}
    </>
  );
}
