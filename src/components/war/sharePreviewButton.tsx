import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShareText} from '~/hooks/useShareText';
import {useServices} from '~/services/servicesContext';
import {AppText} from '../ui/appText';
import {Button} from '../ui/button';
import {Inset} from '../ui/inset';
import {Sheet} from '../ui/sheet';
import {showToast} from '../ui/toast';

interface SharePreviewButtonProps {
  label: string;
  text: string;
  /** Shown above the preview, and not shared. */
  note?: string;
}

/** An action bar button that previews `text`, then shares or copies it. */
export function SharePreviewButton({
  label,
  text,
  note,
}: SharePreviewButtonProps): ReactElement {
  const {t} = useTranslation();
  const {clipboard, haptics} = useServices();
  const shareText = useShareText();
  const [isOpen, setIsOpen] = useState(false);

  function copyText(): void {
    clipboard.setText(text);
    haptics.trigger('success');
    setIsOpen(false);
    showToast({tone: 'success', title: t('war.share.copied')});
  }

  async function shareAndClose(): Promise<void> {
    // iOS presents the share sheet from the modal, so the modal closes afterwards.
    await shareText(text);
    setIsOpen(false);
  }

  return (
    <>
      <Button
        isFlexible
        icon={Share2}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        actions={
          <>
            <Button
              isFlexible
              variant="blue"
              icon={Copy}
              label={t('war.share.copy')}
              onPress={copyText}
            />
            <Button
              isFlexible
              icon={Share2}
              label={t('common.share')}
              onPress={shareAndClose}
            />
          </>
        }>
        {note !== undefined && <AppText variant="caption">{note}</AppText>}
        <Inset>
          <AppText selectable testID="sharePreview">
            {text}
          </AppText>
        </Inset>
      </Sheet>
    </>
  );
}
