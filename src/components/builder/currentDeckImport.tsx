import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlayerProfile} from '~/api/players';
import {DeckStrip} from '~/components/decks/deckStrip';
import {AppText} from '~/components/ui/appText';
import {Button} from '~/components/ui/button';
import {Panel} from '~/components/ui/panel';
import {QueryView} from '~/components/ui/queryView';
import {Skeleton} from '~/components/ui/skeleton';
import type {Deck} from '~/domain/deck';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useLinkedTag} from '~/store/profileStore';

interface CurrentDeckImportProps {
  onImport(deck: Deck): void;
  /** Called before another screen opens. */
  onNavigate(): void;
}

export function CurrentDeckImport({
  onImport,
  onNavigate,
}: CurrentDeckImportProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const playerTag = useLinkedTag();
  const profileQuery = usePlayerProfile(playerTag);

  if (playerTag === null) {
    return (
      <Panel title={t('builder.import.currentDeck')}>
        <AppText color="textSecondary">{t('builder.import.linkTag')}</AppText>
        <Button
          size="small"
          variant="blue"
          label={t('common.noTagAction')}
          onPress={() => {
            onNavigate();
            navigation.navigate('LinkTag');
          }}
        />
      </Panel>
    );
  }

  return (
    <Panel title={t('builder.import.currentDeck')}>
      <QueryView query={profileQuery} skeleton={<Skeleton height={96} />}>
        {({currentDeck}) =>
          currentDeck === null ? (
            <AppText color="textSecondary">
              {t('builder.import.noCurrentDeck')}
            </AppText>
          ) : (
            <>
              <DeckStrip cards={currentDeck.cards} />
              <Button
                size="small"
                variant="blue"
                label={t('builder.import.useCurrentDeck')}
                onPress={() => onImport(currentDeck)}
              />
            </>
          )
        }
      </QueryView>
    </Panel>
  );
}
