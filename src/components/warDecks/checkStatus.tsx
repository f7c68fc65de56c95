import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Swords from 'lucide-react-native/icons/swords';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {Banner} from '~/components/ui/banner';
import {
  findWarDeckConflicts,
  WAR_DECK_COUNT,
  type WarDeckSlots,
} from '~/domain/warDecks/warDeckSet';
import {ImportLatestButton} from './importLatestButton';

interface CheckStatusProps {
  slots: WarDeckSlots;
}

export function CheckStatus({slots}: CheckStatusProps): ReactElement {
  const {t} = useTranslation();
  const {getCard} = useCardCatalog();
  const conflicts = findWarDeckConflicts(slots);
  const emptyCount = slots.filter(deck => deck === null).length;

  if (conflicts.length > 0) {
    return (
      <Banner
        tone="danger"
        title={t('warDecks.check.conflictTitle', {count: conflicts.length})}
        message={conflicts.map(cardId => getCard(cardId).name).join(', ')}
      />
    );
  }
  if (emptyCount === WAR_DECK_COUNT) {
    return (
      <>
        <Banner
          icon={Swords}
          title={t('warDecks.check.emptyTitle')}
          message={t('warDecks.check.emptyMessage')}
        />
        <ImportLatestButton />
      </>
    );
  }
  return emptyCount > 0 ? (
    <Banner
      icon={Swords}
      title={t('warDecks.check.partialTitle', {count: emptyCount})}
      message={t('warDecks.check.partialMessage')}
    />
  ) : (
    <Banner
      tone="success"
      icon={ShieldCheck}
      title={t('warDecks.check.readyTitle')}
      message={t('warDecks.check.readyMessage')}
    />
  );
}
