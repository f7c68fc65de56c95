import Search from 'lucide-react-native/icons/search';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '~/hooks/useIsOnline';
import {useTagLookup} from '~/hooks/useTagLookup';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {TagField} from '../players/tagField';
import {Button} from '../ui/button';
import {OfflineBanner} from '../ui/offlineBanner';
import {Panel} from '../ui/panel';

/** Opens the profile once it has loaded, so that a mistyped tag can be corrected in place. */
export function LookupForm(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {form, profile, error, isFetching, findPlayer} = useTagLookup();
  const foundTag = profile?.tag;

  useEffect(() => {
    if (foundTag !== undefined) {
      form.reset();
      navigation.navigate('PlayerProfile', {playerTag: foundTag});
    }
  }, [foundTag, form, navigation]);

  return (
    <Panel>
      <TagField
        form={form}
        label={t('players.lookup.tagLabel')}
        hint={t('players.lookup.tagHint')}
        error={error}
        onSubmit={findPlayer}
      />
      {!isOnline && <OfflineBanner message={t('players.lookup.offline')} />}
      <Button
        icon={Search}
        label={t('players.lookup.submit')}
        isLoading={isFetching}
        isDisabled={!isOnline}
        onPress={findPlayer}
      />
    </Panel>
  );
}
