import { createContext, useContext } from 'react';
import type { Formatter } from '@shared/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** Formats dates and numbers in the app's language and the institution's timezone. */
export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a signed-in member');
  return formatter;
}
