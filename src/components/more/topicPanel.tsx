import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Emblem} from '~/components/account/emblem';
import {AppText} from '~/components/ui/appText';
import {Panel} from '~/components/ui/panel';
import {Row} from '~/components/ui/row';

interface TopicPanelProps {
  icon: LucideIcon;
  title: string;
  body: string;
}

export function TopicPanel({icon, title, body}: TopicPanelProps): ReactElement {
  return (
    <Panel>
      <Row gap="md">
        <Emblem icon={icon} variant="blue" size={38} />
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      </Row>
      <AppText color="textSecondary">{body}</AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({title: {flex: 1}});
