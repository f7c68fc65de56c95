import Copy from 'lucide-react-native/icons/copy';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '~/components/ui/button';
import {Row} from '~/components/ui/row';
import {DECK_SIZE, type Deck} from '~/domain/deck';
import {useCopyDeck} from '~/hooks/useCopyDeck';
import {useAppNavigation} from '~/navigation/navigationHooks';

interface ParticipantActionsProps {
  tag: string;
  name: string;
  deck: Deck;
}

/** Opens another player's profile, and copies their deck if it is a full one. */
export function ParticipantActions({
  tag,
  name,
  deck,
}: ParticipantActionsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const copyDeck = useCopyDeck();
  return (
    <Row>
      <Button
        isFlexible
        size="small"
        variant="blue"
        icon={User}
        label={t('session.battle.deck.profile')}
        accessibilityLabel={t('session.battle.deck.profileLabel', {name})}
        onPress={() => navigation.push('PlayerProfile', {playerTag: tag})}
      />
      {deck.cards.length === DECK_SIZE && (
        <Button
          isFlexible
          size="small"
          variant="blue"
          icon={Copy}
          label={t('session.battle.deck.copy')}
          accessibilityLabel={t('session.battle.deck.copyLabel', {name})}
          onPress={() => copyDeck(deck)}
        />
      )}
    </Row>
  );
}
