import { SkeletonBlock } from '../../../components/SkeletonBlock';
import { Column, Row } from '../../../components/Stack';
import { radii } from '../../../theme';

function CounterRowSkeleton() {
  return (
    <Row>
      {[0, 1, 2].map((index) => (
        <Column key={index} fill>
          <SkeletonBlock height={70} radius={radii.card} />
        </Column>
      ))}
    </Row>
  );
}

export function DashboardSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="lg">
      <SkeletonBlock height={160} radius={radii.summary} />
      <Column gap="md">
        <CounterRowSkeleton />
        <CounterRowSkeleton />
      </Column>
      <SkeletonBlock height={180} radius={radii.card} />
    </Column>
  );
}
