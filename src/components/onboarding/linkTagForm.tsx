import WifiOff from 'lucide-react-native/icons/wifi-off';
import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {usePlayerProfile} from '~/api/players';
import type {PlayerProfile} from '~/api/schema';
import {normalizeTag} from '~/domain/playerTag';
import {useIsOnline} from '~/hooks/useIsOnline';
import {useTagForm} from '~/hooks/useTagForm';
import {getErrorMessage} from '~/i18n/getErrorMessage';
import {PlayerSummary} from '../players/playerSummary';
import {TagField} from '../players/tagField';
import {Banner} from '../ui/banner';
import {Button} from '../ui/button';
import {Panel} from '../ui/panel';

interface LinkTagFormProps {
  onConfirm(profile: PlayerProfile): void;
}

/** Looks up a tag and asks the player to confirm the profile. */
export function LinkTagForm({onConfirm}: LinkTagFormProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const form = useTagForm();
  const input = useWatch({control: form.control, name: 'tag'});
  const [submittedTag, setSubmittedTag] = useState<string | null>(null);
  // Editing the field discards the result, so that a profile is never confirmed for another tag.
  const lookupTag = normalizeTag(input) === submittedTag ? submittedTag : null;
  const query = usePlayerProfile(lookupTag);
  const profile = query.data;
  const hasFailed = query.isError && !query.isFetching && !profile && isOnline;

  const findPlayer = form.handleSubmit(({tag}) => {
    Keyboard.dismiss();
    form.setValue('tag', tag);
    setSubmittedTag(tag);
    if (tag === lookupTag) {
      query.refetch();
    }
  });

  return (
    <Panel>
      <TagField
        form={form}
        label={t('onboarding.tag.label')}
        hint={t('onboarding.tag.hint')}
        error={hasFailed ? getErrorMessage(query.error) : undefined}
        onSubmit={findPlayer}
      />
      {!isOnline && !profile && (
        <Banner
          tone="notice"
          icon={WifiOff}
          title={t('common.offlineTitle')}
          message={t('onboarding.offline')}
        />
      )}
      {profile && <PlayerSummary profile={profile} />}
      {profile ? (
        <Button
          label={t('onboarding.confirm')}
          onPress={() => onConfirm(profile)}
        />
      ) : (
        <Button
          label={t('onboarding.find')}
          isLoading={query.isFetching}
          isDisabled={!isOnline}
          onPress={findPlayer}
        />
      )}
    </Panel>
  );
}
