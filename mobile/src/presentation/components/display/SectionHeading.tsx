import type { ReactNode } from 'react';
import { sizes } from '@presentation/theme';
import { Button, type ButtonProps } from '../controls/Button';
import { Column, Row } from '../layout/Stack';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isDisabled'>;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactNode {
  return (
    <Row gap="md" style={{ minHeight: sizes.touchTarget }}>
      <Text role="heading" variant="heading" fill>
        {title}
      </Text>
      {action && (
        <Button
          variant="text"
          size="small"
          accessibilityLabel={`${action.label}: ${title}`}
          {...action}
        />
      )}
    </Row>
  );
}

/** A heading with its content. */
export function TitledBlock({
  children,
  ...heading
}: SectionHeadingProps & { children: ReactNode }): ReactNode {
  return (
    <Column>
      <SectionHeading {...heading} />
      <Column gap="sm">{children}</Column>
    </Column>
  );
}
