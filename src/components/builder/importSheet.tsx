import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCardCatalog} from '~/api/cards';
import {Button} from '~/components/ui/button';
import {Row} from '~/components/ui/row';
import {Sheet} from '~/components/ui/sheet';
import {TextField} from '~/components/ui/textField';
import type {Deck} from '~/domain/deck';
import {equipFormsBySlot} from '~/domain/deckDraft';
import {parseDeckLink, type DeckLinkError} from '~/domain/deckLink';
import {arrangeDeck} from '~/domain/deckSlots';
import {useBuilderCollection} from '~/hooks/useBuilderCollection';
import {useOpenInBuilder} from '~/hooks/useOpenInBuilder';
import {useServices} from '~/services/servicesContext';
import {CurrentDeckImport} from './currentDeckImport';

interface ImportSheetProps {
  onClose(): void;
}

export function ImportSheet({onClose}: ImportSheetProps): ReactElement {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const catalog = useCardCatalog();
  const {getSlotRuleCard} = useBuilderCollection();
  const openInBuilder = useOpenInBuilder();
  const [text, setText] = useState('');
  const [error, setError] = useState<DeckLinkError | null>(null);

  function importDeck(deck: Deck): void {
    onClose();
    openInBuilder(deck);
  }

  function importMessage(message: string): void {
    const result = parseDeckLink(message);
    if ('error' in result) {
      setError(result.error);
    } else {
      const deck = arrangeDeck(result.deck, catalog.getCard);
      importDeck(equipFormsBySlot(deck, getSlotRuleCard));
    }
  }

  async function importClipboard(): Promise<void> {
    importMessage(await clipboard.getText());
  }

  return (
    <Sheet isVisible title={t('builder.import.title')} onClose={onClose}>
      <TextField
        label={t('builder.import.label')}
        hint={t('builder.import.hint')}
        placeholder={t('builder.import.placeholder')}
        error={error ? t(`builder.import.errors.${error}`) : undefined}
        value={text}
        onChangeText={value => {
          setText(value);
          setError(null);
        }}
        onSubmitEditing={() => importMessage(text)}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
      />
      <Row>
        <Button
          isFlexible
          variant="blue"
          icon={ClipboardPaste}
          label={t('builder.import.paste')}
          onPress={importClipboard}
        />
        <Button
          isFlexible
          label={t('builder.import.submit')}
          isDisabled={text.trim() === ''}
          onPress={() => importMessage(text)}
        />
      </Row>
      <CurrentDeckImport onImport={importDeck} onNavigate={onClose} />
    </Sheet>
  );
}
