import { StyleSheet } from 'react-native';

import { SkeletonBlock } from '../../../../components/SkeletonBlock';
import { Column, Row } from '../../../../components/Stack';
import { radii } from '../../../../theme';

const BUBBLES = [
  { width: '62%', height: 56, isOwn: false },
  { width: '74%', height: 76, isOwn: false },
  { width: '58%', height: 56, isOwn: true },
  { width: '48%', height: 56, isOwn: false },
  { width: '66%', height: 56, isOwn: true },
] as const;

export function ThreadSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading messages" gap="md" fill style={styles.thread}>
      {BUBBLES.map(({ width, height, isOwn }) => (
        <Row key={width} style={isOwn && styles.ownLine}>
          <SkeletonBlock width={width} height={height} radius={radii.message} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  thread: { justifyContent: 'flex-end' },
  ownLine: { justifyContent: 'flex-end' },
});
