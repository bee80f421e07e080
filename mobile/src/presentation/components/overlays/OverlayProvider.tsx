import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

type SetOverlay = (key: string, content: ReactNode) => void;

const OverlayContext = createContext<SetOverlay | null>(null);

/**
 * Draws sheets above the navigator. They are plain views, because iOS cannot present a picker or
 * a second native Modal while one is open or closing.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());

  const setOverlay = useCallback<SetOverlay>((key, content) => {
    setOverlays(current => {
      if (!content && !current.has(key)) return current;
      const updated = new Map(current);
      if (content) updated.set(key, content);
      else updated.delete(key);
      return updated;
    });
  }, []);

  return (
    <OverlayContext value={setOverlay}>
      <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
      </View>
      {Array.from(overlays, ([key, content], index) => (
        <View
          key={key}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Returns a function that shows the caller's one overlay, or removes it when given null. */
export function useOverlay(): (content: ReactNode) => void {
  const setOverlay = useContext(OverlayContext);
  if (!setOverlay) throw new Error('useOverlay requires an OverlayProvider');
  const key = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useEffect(() => () => setOverlay(key, null), [key, setOverlay]);

  return content =>
    setOverlay(
      key,
      content && (
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>{content}</NavigationRouteContext>
        </NavigationContext>
      ),
    );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
