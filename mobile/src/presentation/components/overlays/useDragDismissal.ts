import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DISMISSAL_DISTANCE = 96;
/** In points per second. */
const DISMISSAL_VELOCITY = 800;

interface DragDismissal {
  dragGesture: PanGesture;
  dragOffset: SharedValue<number>;
}

/** Follows a downward drag, and calls `onClose` when it ends far or fast enough. */
export function useDragDismissal(onClose: () => void): DragDismissal {
  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => dragOffset.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const isDismissal = translationY > DISMISSAL_DISTANCE || velocityY > DISMISSAL_VELOCITY;
      if (isDismissal && !canceled) scheduleOnRN(onClose);
      // The offset resets after a dismissal too, because a busy sheet ignores `onClose`.
      dragOffset.set(withTiming(0));
    },
  });
  return { dragGesture, dragOffset };
}
