import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@sivitas/contract';
import { closeSession } from './sessionSlice';

export interface PreferencesState {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  /** Course ids in the order first shown. A course's index selects its hue. */
  shownCourseIds: string[];
}

const initialState: PreferencesState = { language: 'system', theme: 'system', shownCourseIds: [] };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setLanguage(state, { payload }: PayloadAction<PreferencesState['language']>) {
      state.language = payload;
    },
    setTheme(state, { payload }: PayloadAction<PreferencesState['theme']>) {
      state.theme = payload;
    },
    addShownCourse(state, { payload: courseId }: PayloadAction<string>) {
      if (!state.shownCourseIds.includes(courseId)) state.shownCourseIds.push(courseId);
    },
  },
  extraReducers: builder =>
    builder.addCase(closeSession, state => {
      state.shownCourseIds = [];
    }),
});

export const { setLanguage, setTheme, addShownCourse } = preferencesSlice.actions;
