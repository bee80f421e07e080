import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactNode } from 'react';
import { useTheme } from '@presentation/theme';
import { codePointByIconName } from './iconGlyphs';

// Gradle and CocoaPods copy this font from @react-native-vector-icons/material-design-icons.
const MaterialDesignIcons = createIconSet(codePointByIconName, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

export type IconName = keyof typeof codePointByIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.textSecondary}
    />
  );
}
