import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Emblem} from '~/components/account/emblem';
import {Badge} from '~/components/ui/badge';
import {ListRow} from '~/components/ui/listRow';
import {Panel} from '~/components/ui/panel';
import {useIsPro} from '~/hooks/useIsPro';
import {useAppNavigation} from '~/navigation/navigationHooks';

export function BuilderLink(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  return (
    <Panel isFlush>
      <ListRow
        leading={<Emblem icon={Sparkles} variant="gold" size={42} />}
        title={t('warDecks.builder.linkTitle')}
        subtitle={t('warDecks.builder.linkMessage')}
        badge={
          !isPro && <Badge tone="gold" label={t('warDecks.builder.pro')} />
        }
        onPress={() =>
          navigation.navigate('WarDeckBuilder', undefined, {pop: true})
        }
      />
    </Panel>
  );
}
