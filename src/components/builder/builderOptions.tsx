import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {Chip} from '~/components/ui/chip';
import {Dialog} from '~/components/ui/dialog';
import {ModeBar} from '~/components/ui/modeBar';
import {Row} from '~/components/ui/row';
import {Toggle} from '~/components/ui/toggle';
import {useBuilderCollection} from '~/hooks/useBuilderCollection';
import {useIsPro} from '~/hooks/useIsPro';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useBuilderStore} from '~/store/builderStore';
import {useLinkedTag} from '~/store/profileStore';

/** The mode and the "My collection" toggle, which apply to every figure of the Builder. */
export function BuilderOptions(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const playerTag = useLinkedTag();
  const {collectionTag} = useBuilderCollection();
  const mode = useBuilderStore(state => state.mode);
  const {setMode, setPrefersCollection} = useBuilderStore.getState();
  const [isChoosingMode, setIsChoosingMode] = useState(false);
  const modeName = t(`common.modes.${mode}`);

  function toggleCollection(isOn: boolean): void {
    // The preference takes effect as soon as the player has both Pro and a linked tag.
    setPrefersCollection(isOn);
    if (!isPro || playerTag === null) {
      navigation.navigate('MyCollection');
    }
  }

  return (
    <Row gap="xs">
      <Chip
        label={modeName}
        accessibilityLabel={t('builder.suggestions.modeLabel', {
          mode: modeName,
        })}
        trailingIcon={ChevronDown}
        onPress={() => setIsChoosingMode(true)}
      />
      <AppText variant="label" style={styles.label}>
        {t('builder.collection.title')}
      </AppText>
      {!isPro && <Badge tone="gold" label={t('builder.collection.pro')} />}
      <Toggle
        label={t('builder.collection.title')}
        isOn={collectionTag !== null}
        onChange={toggleCollection}
      />
      <Dialog
        isVisible={isChoosingMode}
        title={t('common.mode')}
        message={t('builder.suggestions.modeMessage')}
        onClose={() => setIsChoosingMode(false)}>
        <ModeBar
          mode={mode}
          onChange={selectedMode => {
            setMode(selectedMode);
            setIsChoosingMode(false);
          }}
        />
      </Dialog>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1, textAlign: 'right'},
});
