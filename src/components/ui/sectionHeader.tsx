import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './appText';
import {InfoButton} from './infoButton';
import {Row} from './row';

export interface SectionHeaderProps {
  title: string;
  /** Secondary text at the trailing edge. */
  caption?: string;
  /** The method behind the section's figures, shown by an info button. */
  info?: string;
  action?: ReactNode;
}

export function SectionHeader({
  title,
  caption,
  info,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <Row isWrapping={action === undefined}>
      <Row gap="xs" style={styles.titleGroup}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {info !== undefined && <InfoButton title={title} message={info} />}
      </Row>
      {caption !== undefined && (
        <AppText variant="caption" style={styles.caption}>
          {caption}
        </AppText>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  titleGroup: {flexGrow: 1, flexShrink: 1},
  title: {flexShrink: 1},
  caption: {flexShrink: 1},
});
