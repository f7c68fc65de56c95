import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LockedPreview} from '~/components/account/lockedPreview';
import {EXAMPLE_SUGGESTIONS} from '~/components/builder/exampleSuggestions';
import {SuggestionRow} from '~/components/builder/suggestionRow';
import {NoTagState} from '~/components/ui/noTagState';
import {Screen} from '~/components/ui/screen';
import {createDeckCard} from '~/domain/deckSlots';
import {useBuilderCollection} from '~/hooks/useBuilderCollection';
import {useIsPro} from '~/hooks/useIsPro';
import {useAppNavigation} from '~/navigation/navigationHooks';

/** Asks for what "My collection" still needs, Pro and then a tag, and returns to the Builder. */
export function MyCollectionScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const isReady = useBuilderCollection().collectionTag !== null;

  useEffect(() => {
    if (isFocused && isReady) {
      navigation.goBack();
    }
  }, [isFocused, isReady, navigation]);

  return (
    <Screen title={t('builder.collection.title')}>
      {!isPro && (
        <LockedPreview
          title={t('builder.collection.lockedTitle')}
          body={t('builder.collection.lockedBody')}>
          {EXAMPLE_SUGGESTIONS.map(suggestion => (
            <SuggestionRow
              key={suggestion.cardId}
              suggestion={suggestion}
              card={createDeckCard(suggestion.cardId, suggestion.form)}
              onAdd={() => navigation.navigate('Paywall')}
            />
          ))}
        </LockedPreview>
      )}
      {isPro && !isReady && (
        <NoTagState message={t('builder.collection.noTag')} />
      )}
    </Screen>
  );
}
