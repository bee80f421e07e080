import type { GradeComponent } from '@sivitas/contract';
import type { ReactNode } from 'react';
import { useFormatter } from '@hooks/useFormatter';
import { Badge, Column, ProgressBar, Row, Text } from '@presentation/components';
import type { Hue } from '@presentation/theme';

interface ComponentProgressProps {
  component: GradeComponent;
  /** From 0 to 1. */
  fraction: number;
  hue: Hue;
  /** The figure that the bar shows. */
  children: ReactNode;
}

export function ComponentProgress({
  component,
  fraction,
  hue,
  children,
}: ComponentProgressProps): ReactNode {
  const { formatNumber } = useFormatter();
  return (
    <Column gap="sm" paddingX="lg" paddingY="md">
      <Row gap="xs">
        <Row fill gap="sm">
          <Text variant="bodyStrong" numberOfLines={2}>
            {component.name}
          </Text>
          <Badge label={`${formatNumber(component.weightPct)}%`} />
        </Row>
        {children}
      </Row>
      <ProgressBar fraction={fraction} hue={hue} />
    </Column>
  );
}
