import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {MetaDeckList} from '~/api/schema';
import {EMPTY_DECK_FILTER} from '~/domain/deckList';
import {formatCount} from '~/domain/format';
import {useDeckListStore} from '~/store/deckListStore';
import {EmptyState} from '../ui/emptyState';

interface EmptyDeckListProps {
  list: MetaDeckList;
}

/** Explains an empty result: either the filters hide every deck, or the mode has none yet. */
export function EmptyDeckList({list}: EmptyDeckListProps): ReactElement {
  const {t} = useTranslation();
  const {setFilter, setMode} = useDeckListStore();
  if (list.items.length > 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('decks.list.noMatchTitle')}
        message={t('decks.list.noMatchMessage')}
        action={{
          label: t('decks.filter.clear'),
          onPress: () => setFilter(EMPTY_DECK_FILTER),
        }}
      />
    );
  }
  const otherMode = list.mode === 'ladder' ? 'ranked' : 'ladder';
  return (
    <EmptyState
      icon={Hourglass}
      title={t('decks.list.emptyTitle', {mode: t(`common.modes.${list.mode}`)})}
      message={t('decks.list.emptyMessage', {
        minBattles: formatCount(list.minBattles),
      })}
      action={{
        label: t('decks.list.showMode', {mode: t(`common.modes.${otherMode}`)}),
        variant: 'blue',
        onPress: () => setMode(otherMode),
      }}
    />
  );
}
