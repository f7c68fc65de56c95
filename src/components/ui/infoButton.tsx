import Info from 'lucide-react-native/icons/info';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from './iconButton';
import {InfoDialog} from './infoDialog';

interface InfoButtonProps {
  title: string;
  message: string;
  /** Renders a full-size bevelled button, for a screen's header. */
  isInHeader?: boolean;
}

/** Explains a figure in a dialog. Its 44 px target takes only the icon's space in the layout. */
export function InfoButton({
  title,
  message,
  isInHeader = false,
}: InfoButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        variant={isInHeader ? 'blue' : 'plain'}
        icon={Info}
        iconSize={isInHeader ? 20 : 16}
        label={t('common.about', {title})}
        onPress={() => setIsOpen(true)}
        style={!isInHeader && styles.inline}
      />
      <InfoDialog
        isVisible={isOpen}
        title={title}
        message={message}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inline: {marginVertical: -14, marginHorizontal: -11},
});
