import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { ScreenProps } from '@core/routes';
import { Screen, ScreenHeader, useBottomInset } from '@presentation/components';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export function ImageViewerScreen({ route }: ScreenProps<'ImageViewer'>): ReactNode {
  const { uri, title } = route.params;
  const { width, height } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  // Keeps the image over the screen, whatever its scale.
  function updateZoom(requestedScale: number, deltaX: number, deltaY: number): void {
    'worklet';
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    const { x, y } = zoom.get();
    zoom.set({ scale, x: clamp(x + deltaX, -maxX, maxX), y: clamp(y + deltaY, -maxY, maxY) });
  }

  const gesture = useSimultaneousGestures(
    usePinchGesture({ onUpdate: event => updateZoom(zoom.get().scale * event.scaleChange, 0, 0) }),
    usePanGesture({
      onUpdate: event => updateZoom(zoom.get().scale, event.changeX, event.changeY),
    }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: () => updateZoom(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, 0, 0),
    }),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.viewport, { marginBottom: bottomInset }]}>
          <Animated.Image
            accessible
            accessibilityLabel={title}
            source={{ uri }}
            resizeMode="contain"
            style={[styles.fill, zoomStyle]}
          />
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, viewport: { flex: 1, overflow: 'hidden' } });
