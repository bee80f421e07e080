import { useLayoutEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@hooks/useAppStore';
import { addShownCourse } from '@store/preferencesSlice';
import type { Hue } from './palettes';

// The first courses shown are on Home, where they must stand out from the indigo hero.
const HUE_CYCLE: Hue[] = ['teal', 'amber', 'indigo', 'sky', 'violet', 'rose', 'green', 'orange'];

function getHueAt(index: number): Hue {
  return HUE_CYCLE[index % HUE_CYCLE.length] ?? 'gray';
}

/** A stable hue for a name or an id. */
export function getTextHue(text: string): Hue {
  return getHueAt(Array.from(text).reduce((sum, character) => sum + character.charCodeAt(0), 0));
}

/** Courses take hues in the order first shown, so that one term's courses differ from each other. */
export function useCourseHue(courseId: string): Hue {
  const dispatch = useAppDispatch();
  const index = useAppSelector(state => state.preferences.shownCourseIds.indexOf(courseId));
  useLayoutEffect(() => {
    if (index === -1) dispatch(addShownCourse(courseId));
  }, [courseId, dispatch, index]);
  return getHueAt(index);
}
