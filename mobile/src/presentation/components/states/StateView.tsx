import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  radius,
  shadows,
  spacing,
  useTheme,
  type Hue,
} from '@presentation/theme';
import { KawungFlower } from '../art/KawungFlower';
import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Column } from '../layout/Stack';

export interface StateViewProps {
  icon: IconName;
  title: string;
  message: string;
  hue?: Hue;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy' | 'isDisabled'>;
}

/** The art, explanation and next action of an empty, failed or denied screen. */
export function StateView({
  icon,
  title,
  message,
  hue = 'indigo',
  action,
}: StateViewProps): ReactNode {
  const styles = useStyles();
  const { hues, isDark } = useTheme();
  const { container, solid, text } = hues[hue];
  return (
    <Column align="center" justify="center" gap="xs" padding="xxl" style={styles.container}>
      <Column align="center" justify="center" style={styles.art}>
        <KawungFlower size={136} color={container} outlineColor={solid} />
        <View style={styles.iconCircle}>
          <Icon name={icon} size={28} color={isDark ? text : solid} />
        </View>
      </Column>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="secondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="tonal" size="medium" {...action} />}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, paddingVertical: 40 },
  art: { marginBottom: spacing.sm },
  iconCircle: {
    position: 'absolute',
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raisedSurface,
    boxShadow: shadows.floating,
  },
  message: { maxWidth: 300, marginBottom: spacing.md, fontSize: 14, lineHeight: 20 },
}));
