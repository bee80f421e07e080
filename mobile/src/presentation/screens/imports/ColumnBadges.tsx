import type { ReactNode } from 'react';
import { Badge, Row } from '@presentation/components';
import type { Hue } from '@presentation/theme';

export function ColumnBadges({
  headers,
  hue,
}: {
  headers: readonly string[];
  hue: Hue;
}): ReactNode {
  return (
    <Row wrap gap="sm">
      {headers.map(header => (
        <Badge key={header} label={header} hue={hue} />
      ))}
    </Row>
  );
}
