import Crown from 'lucide-react-native/icons/crown';
import Eye from 'lucide-react-native/icons/eye';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~/components/ui/appText';
import {Badge} from '~/components/ui/badge';
import {Button} from '~/components/ui/button';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';
import {useAppNavigation} from '~/navigation/navigationHooks';
import {useAccount} from '~/store/accountStore';
import {colors, spacing} from '~/theme';
import {Emblem} from './emblem';

interface LockedPreviewProps {
  title: string;
  /** What the feature does for the player. */
  body: string;
  /** The feature's real layout, filled with example data. It ignores touches. */
  children: ReactNode;
}

/** What a user without Pro sees of a Pro feature. Render it in a scrollable `Screen`. */
export function LockedPreview({
  title,
  body,
  children,
}: LockedPreviewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasExpired = Boolean(useAccount()?.entitlement);

  return (
    <>
      <Panel style={styles.panel}>
        <Row gap="md">
          <Emblem icon={Crown} variant="gold" size={52} />
          <View style={styles.texts}>
            <AppText variant="heading" role="heading" color="gold">
              {title}
            </AppText>
            <AppText>{body}</AppText>
          </View>
        </Row>
        {hasExpired && (
          <AppText variant="caption">{t('account.locked.expired')}</AppText>
        )}
        <Button
          variant="gold"
          icon={LockOpen}
          label={t(
            hasExpired ? 'account.locked.renew' : 'account.locked.unlock',
          )}
          onPress={() => navigation.navigate('Paywall')}
        />
      </Panel>
      <Row style={styles.label}>
        <Badge tone="warning" icon={Eye} label={t('account.locked.example')} />
      </Row>
      <View aria-hidden style={styles.example}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {borderColor: colors.gold},
  texts: {flex: 1},
  label: {justifyContent: 'center'},
  example: {gap: spacing.md, opacity: 0.8, pointerEvents: 'none'},
});
