import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import Swords from 'lucide-react-native/icons/swords';
import GalleryHorizontalEnd from 'lucide-react-native/icons/gallery-horizontal-end';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Emblem} from '~/components/account/emblem';
import {AppText} from '~/components/ui/appText';
import {Panel} from '~/components/ui/panel';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {spacing} from '~/theme';

const FEATURES = [
  {route: 'ClanWar', icon: Swords, variant: 'red'},
  {route: 'Cards', icon: GalleryHorizontalEnd, variant: 'blue'},
  {route: 'PlayerLookup', icon: Search, variant: 'green'},
  {route: 'MyDecks', icon: Bookmark, variant: 'gold'},
] as const;

export function FeatureGrid(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={styles.grid}>
      {FEATURES.map(({route, icon, variant}) => (
        <Panel
          key={route}
          accessibilityLabel={t(`more.features.${route}.title`)}
          onPress={() => navigation.navigate(route)}
          style={styles.tile}>
          <Emblem icon={icon} variant={variant} size={42} />
          <View>
            <AppText variant="heading">
              {t(`more.features.${route}.title`)}
            </AppText>
            <AppText variant="caption">
              {t(`more.features.${route}.message`)}
            </AppText>
          </View>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  tile: {flexGrow: 1, flexBasis: '40%', gap: spacing.sm},
});
