import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlayerProfile} from '~/api/schema';
import {useIsOnline} from '~/hooks/useIsOnline';
import {useTagLookup} from '~/hooks/useTagLookup';
import {PlayerSummary} from '../players/playerSummary';
import {TagField} from '../players/tagField';
import {Button} from '../ui/button';
import {OfflineBanner} from '../ui/offlineBanner';
import {Panel} from '../ui/panel';

interface LinkTagFormProps {
  onConfirm(profile: PlayerProfile): void;
}

/** Looks up a tag and asks the player to confirm the profile. */
export function LinkTagForm({onConfirm}: LinkTagFormProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {form, profile, error, isFetching, findPlayer} = useTagLookup();

  return (
    <Panel>
      <TagField
        form={form}
        label={t('onboarding.tag.label')}
        hint={t('onboarding.tag.hint')}
        error={error}
        onSubmit={findPlayer}
      />
      {!isOnline && !profile && (
        <OfflineBanner message={t('onboarding.offline')} />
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
          isLoading={isFetching}
          isDisabled={!isOnline}
          onPress={findPlayer}
        />
      )}
    </Panel>
  );
}
