import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import type {Deck} from '~/domain/deck';
import {buildDeckLink} from '~/domain/deckLink';
import {arrangeDeck} from '~/domain/deckSlots';
import {useShareText} from '~/hooks/useShareText';
import {IconButton} from '../ui/iconButton';

interface ShareDeckButtonProps {
  deck: Deck;
  name: string;
  isDisabled: boolean;
}

export function ShareDeckButton({
  deck,
  name,
  isDisabled,
}: ShareDeckButtonProps): ReactElement {
  const {t} = useTranslation();
  const shareText = useShareText();
  const {getCard} = useCardCatalog();

  async function shareDeck(): Promise<void> {
    const link = buildDeckLink(arrangeDeck(deck, getCard));
    await shareText(t('decks.detail.shareText', {name, link}));
  }

  return (
    <IconButton
      icon={Share2}
      label={t('common.share')}
      isDisabled={isDisabled}
      onPress={shareDeck}
    />
  );
}
