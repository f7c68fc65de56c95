import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlayerProfile} from '~/api/players';
import {Emblem} from '~/components/account/emblem';
import {DeckStrip} from '~/components/decks/deckStrip';
import {AppText} from '~/components/ui/appText';
import {Button} from '~/components/ui/button';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {Skeleton, SkeletonGroup} from '~/components/ui/skeleton';
import {formatCount, joinDetails} from '~/domain/format';
import {getErrorMessage} from '~/i18n/getErrorMessage';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useLinkedTag} from '~/store/profileStore';
import {colors} from '~/theme';

export function LinkedPlayerCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const playerTag = useLinkedTag();
  const {data: profile, isFetching, error} = usePlayerProfile(playerTag);

  if (playerTag === null) {
    return (
      <Panel>
        <Row gap="md">
          <PlayerIdentity
            title={t('more.player.noTagTitle')}
            caption={t('more.player.noTagMessage')}
          />
          <Button
            size="small"
            label={t('more.player.noTagAction')}
            accessibilityLabel={t('more.player.noTagTitle')}
            onPress={() => navigation.navigate('LinkTag')}
          />
        </Row>
      </Panel>
    );
  }

  return (
    <Panel onPress={() => navigation.navigate('Tabs', {screen: 'Stats'})}>
      <Row gap="md">
        <PlayerIdentity
          title={profile?.name ?? t('more.player.unavailable')}
          caption={joinDetails(playerTag, profile?.clan?.name)}
        />
        {profile && (
          <Row gap="xs">
            <Trophy
              aria-label={t('more.player.trophies')}
              size={18}
              color={colors.gold}
              strokeWidth={2.6}
            />
            <AppText variant="figure">{formatCount(profile.trophies)}</AppText>
          </Row>
        )}
      </Row>
      {profile?.currentDeck && <DeckStrip cards={profile.currentDeck.cards} />}
      {!profile && error && (
        <AppText variant="caption">{getErrorMessage(error)}</AppText>
      )}
      {!profile && isFetching && (
        <SkeletonGroup>
          <Skeleton height={44} />
        </SkeletonGroup>
      )}
    </Panel>
  );
}

interface PlayerIdentityProps {
  title: string;
  caption: string;
}

function PlayerIdentity({title, caption}: PlayerIdentityProps): ReactElement {
  return (
    <>
      <Emblem icon={UserRound} variant="blue" size={42} />
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({texts: {flex: 1}});
