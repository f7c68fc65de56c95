import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FilledDeck} from '~/api/schema';
import {useFillMutation, type PartialDeck} from '~/api/suggestions';
import {Button} from '~/components/ui/button';
import {showToast} from '~/components/ui/toast';
import {useDraftEditor} from '~/hooks/useDraftEditor';
import {useIsOnline} from '~/hooks/useIsOnline';
import {getErrorMessage} from '~/i18n/getErrorMessage';
import {useBuilderStore} from '~/store/builderStore';

interface FillButtonProps {
  partialDeck: PartialDeck;
}

export function FillButton({partialDeck}: FillButtonProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const editor = useDraftEditor();
  const mutation = useFillMutation();

  function applyFilledDeck({deck, recordedBattles}: FilledDeck): void {
    editor.addCards(deck.cards);
    showToast(
      recordedBattles === null
        ? {
            title: t('builder.filledByCard'),
            message: t('builder.filledByCardMessage'),
          }
        : {
            title: t('builder.filledFromBattles'),
            message: t('common.battleCount', {count: recordedBattles}),
          },
    );
  }

  function requestFill(): void {
    const {slots} = useBuilderStore.getState().draft;
    mutation.mutate(partialDeck, {
      onSuccess(filledDeck) {
        // The response is for other cards if the player edited the deck while waiting.
        if (useBuilderStore.getState().draft.slots === slots) {
          applyFilledDeck(filledDeck);
        }
      },
      onError: error =>
        showToast({
          tone: 'error',
          title: t('builder.fillFailed'),
          message: getErrorMessage(error),
        }),
    });
  }

  return (
    <Button
      size="small"
      variant="gold"
      icon={Sparkles}
      label={t('builder.fill')}
      isDisabled={!isOnline}
      isLoading={mutation.isPending}
      onPress={requestFill}
    />
  );
}
