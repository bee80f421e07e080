import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, spacing, useTheme } from '@presentation/theme';
import { Card, RowCard } from '../display/Card';
import { Column, Row } from '../layout/Stack';

export type SkeletonShape = 'rows' | 'cards' | 'detail' | 'form';

function Block({ width, height }: { width?: DimensionValue; height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius.tile, backgroundColor: colors.muted }} />
  );
}

function RowBlocks(): ReactNode {
  return (
    <Row gap="md">
      <Block width={44} height={44} />
      <Column fill gap="sm">
        <Block width="70%" height={14} />
        <Block width="45%" height={10} />
      </Column>
    </Row>
  );
}

function ShapeBlocks({ shape }: { shape: SkeletonShape }): ReactNode {
  const keys = [1, 2, 3, 4];
  switch (shape) {
    case 'rows':
      return (
        <RowCard>
          {keys.map(key => (
            <Column key={key} padding="md">
              <RowBlocks />
            </Column>
          ))}
        </RowCard>
      );
    case 'cards':
      return keys.map(key => (
        <Card key={key} gap="md">
          <RowBlocks />
          <Block width="75%" height={10} />
        </Card>
      ));
    case 'detail':
      return (
        <>
          <Block height={128} />
          <Block width="45%" height={18} />
          <ShapeBlocks shape="rows" />
        </>
      );
    case 'form':
      return keys.map(key => (
        <Column key={key} gap="sm">
          <Block width="30%" height={14} />
          <Block height={48} />
        </Column>
      ));
  }
}

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      <ShapeBlocks shape={shape} />
    </Animated.View>
  );
}
