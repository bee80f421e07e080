import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { lightTheme, radius } from '@presentation/theme';

const QUIET_ZONE_MODULE_COUNT = 4;

interface QrCodeProps {
  text: string;
  size: number;
  label: string;
}

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export const QrCode = memo(function QrCode({ text, size, label }: QrCodeProps): ReactNode {
  const matrix = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const squares = matrix.data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.background}>
      <Svg width={size} height={size} viewBox={`0 0 ${matrix.size} ${matrix.size}`}>
        <Path d={squares.join('')} fill={lightTheme.colors.text} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { borderRadius: radius.tile, backgroundColor: lightTheme.colors.surface },
});
