import { Fragment, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useOverlay } from './OverlayProvider';
import { SheetFrame, type SheetProps } from './SheetFrame';

/**
 * A bottom sheet, open for as long as it is mounted. `children` update one render after their
 * owner, so a text input must hold its value inside the sheet, as the form fields do.
 */
export function Sheet(props: SheetProps): ReactNode {
  const setOverlay = useOverlay();
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => setOverlay(<SheetFrame {...props} />));
  return null;
}

/** Returns a function that opens a sheet from an event handler. `renderSheet` returns a `SheetFrame`. */
export function useSheet(): (renderSheet: (closeSheet: () => void) => ReactNode) => void {
  const setOverlay = useOverlay();
  const openCount = useRef(0);
  return renderSheet => {
    Keyboard.dismiss();
    // The key resets the state of a sheet that replaces another of the same type.
    const key = ++openCount.current;
    const closeSheet = (): void => {
      if (key === openCount.current) setOverlay(null);
    };
    setOverlay(<Fragment key={key}>{renderSheet(closeSheet)}</Fragment>);
  };
}
