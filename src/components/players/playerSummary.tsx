import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PlayerProfile} from '~/api/schema';
import {formatCount} from '~/domain/format';
import {colors} from '~/theme';
import {AppText} from '../ui/appText';
import {Inset} from '../ui/inset';
import {Row} from '../ui/row';

interface PlayerSummaryProps {
  profile: PlayerProfile;
}

/** Enough of a profile for players to recognise themselves. */
export function PlayerSummary({profile}: PlayerSummaryProps): ReactElement {
  const {t} = useTranslation();
  const trophies = formatCount(profile.trophies);
  return (
    <Inset accessible aria-live="polite">
      <Row>
        <CircleCheck size={26} color={colors.win} strokeWidth={2.4} />
        <View style={styles.names}>
          <AppText variant="heading" numberOfLines={2}>
            {profile.name}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {profile.clan?.name ?? profile.arenaName}
          </AppText>
        </View>
        <Row gap="xs">
          <Trophy size={20} color={colors.gold} strokeWidth={2.4} />
          <AppText
            variant="figure"
            aria-label={t('onboarding.trophies', {trophies})}>
            {trophies}
          </AppText>
        </Row>
      </Row>
    </Inset>
  );
}

const styles = StyleSheet.create({names: {flex: 1}});
