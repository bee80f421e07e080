import type { FlashListRef } from '@shopify/flash-list';
import type { GradebookStudent } from '@sivitas/contract';
import { useCallback, useEffect, useMemo, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import type { InputHandle } from '@presentation/components';

export interface ScoreFocus {
  /** Takes null when the student's input unmounts. */
  registerInput(studentId: string, input: InputHandle | null): void;
  recordFocus(studentId: string): void;
  /** Focuses the previous or next student's input. Past either end, it closes the keyboard. */
  moveFocus(offset: -1 | 1): void;
}

/** Moves the focus along a virtualized roster. It keeps no state, so a move re-renders no row. */
export function useScoreFocus(
  students: GradebookStudent[],
  list: RefObject<FlashListRef<GradebookStudent> | null>,
): ScoreFocus {
  const inputByStudentId = useRef(new Map<string, InputHandle | null>());
  const focusedStudentId = useRef('');
  const isFocusPending = useRef(false);

  const scrollToFocus = useCallback(() => {
    const index = students.findIndex(({ id }) => id === focusedStudentId.current);
    if (index !== -1)
      void list.current?.scrollToIndex({ index, animated: true, viewPosition: 0.5 });
  }, [list, students]);

  // The keyboard shortens the list, which can hide the row that was tapped.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (inputByStudentId.current.get(focusedStudentId.current)?.isFocused()) scrollToFocus();
    });
    return () => subscription.remove();
  }, [scrollToFocus]);

  return useMemo<ScoreFocus>(() => {
    /** A row outside the rendered range has no input yet. It takes the focus once it mounts. */
    function focusInput(studentId: string): void {
      const input = inputByStudentId.current.get(studentId);
      isFocusPending.current = !input;
      input?.focus();
    }

    return {
      registerInput(studentId, input): void {
        inputByStudentId.current.set(studentId, input);
        if (isFocusPending.current && studentId === focusedStudentId.current) focusInput(studentId);
      },
      recordFocus(studentId): void {
        focusedStudentId.current = studentId;
        isFocusPending.current = false;
      },
      moveFocus(offset): void {
        const index = students.findIndex(({ id }) => id === focusedStudentId.current);
        focusedStudentId.current = students[index + offset]?.id ?? '';
        if (!focusedStudentId.current) {
          Keyboard.dismiss();
          return;
        }
        focusInput(focusedStudentId.current);
        scrollToFocus();
      },
    };
  }, [scrollToFocus, students]);
}
