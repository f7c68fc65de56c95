import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Panel} from '../ui/panel';
import {Row} from '../ui/row';
import {Skeleton, SkeletonRows} from '../ui/skeleton';

const CLAN_COUNT = 5;

export function WarSkeleton(): ReactElement {
  return (
    <>
      <Panel>
        <Skeleton width="45%" height={20} />
        {Array.from({length: CLAN_COUNT}, (_, index) => (
          <Row key={index}>
            <Skeleton width={25} height={30} />
            <Skeleton style={styles.bar} />
            <Skeleton width={50} />
            <Skeleton width={50} />
          </Row>
        ))}
      </Panel>
      <Skeleton width="50%" height={20} />
      <SkeletonRows count={5} />
    </>
  );
}

const styles = StyleSheet.create({bar: {flex: 1}});
