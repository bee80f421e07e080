import type { ReactNode } from 'react';
import Svg, { Ellipse } from 'react-native-svg';

interface KawungFlowerProps {
  size: number;
  color: string;
  /** The color of the upper right petal. */
  accentColor?: string;
  outlineColor?: string;
}

export function KawungFlower({
  size,
  color,
  accentColor = color,
  outlineColor,
}: KawungFlowerProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-53 -53 106 106">
      {[45, 135, 225, 315].map(angle => (
        <Ellipse
          key={angle}
          cx={0}
          cy={-36}
          rx={16}
          ry={30}
          transform={`rotate(${angle})`}
          fill={angle === 45 ? accentColor : color}
          stroke={outlineColor}
          strokeOpacity={0.3}
          strokeWidth={0.8}
        />
      ))}
    </Svg>
  );
}
