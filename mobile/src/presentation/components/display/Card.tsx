import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius } from '@presentation/theme';
import { Touchable } from '../controls/Touchable';
import { Column, type StackProps } from '../layout/Stack';

interface CardProps extends Pick<StackProps, 'gap' | 'padding' | 'align' | 'children'> {
  onPress?(): void;
}

export function Card({ onPress, padding = 'lg', ...props }: CardProps): ReactNode {
  const styles = useStyles();
  if (!onPress) return <Column padding={padding} {...props} style={styles.card} />;
  return (
    <Touchable onPress={() => onPress()} style={styles.card}>
      <Column padding={padding} {...props} />
    </Touchable>
  );
}

/** A card of a few rows with dividers. A list of unbounded length uses `QueryList`. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card padding="none">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
}));
