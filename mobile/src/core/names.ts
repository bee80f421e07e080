import type { MemberSummary } from '@sivitas/contract';

// Titles before a name end in a period (Prof., Dr., Ir., Hj.). I and Ni are Balinese prefixes.
const TITLE_PATTERN = /\.$|^(prof|dr|drs|dra|ir|hj)$/i;
const PREFIX_PATTERN = /^(i|ni)$/i;

function listNameWords(fullName: string): string[] {
  // Degrees follow a comma.
  const words = fullName.replace(/,.*/, '').replace(/\./g, '. ').split(/\s+/).filter(Boolean);
  const untitledWords = words.filter(word => !TITLE_PATTERN.test(word));
  return untitledWords.length > 0 ? untitledWords : words;
}

export function getInitials(fullName: string): string {
  const [firstWord = '', ...otherWords] = listNameWords(fullName);
  const letters = [firstWord, otherWords.at(-1) ?? ''].map(word => Array.from(word)[0]);
  return letters.join('').toUpperCase();
}

export function getGivenName(fullName: string): string {
  return listNameWords(fullName).find(word => !PREFIX_PATTERN.test(word)) ?? fullName;
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|[!-/:-@[-`{-~‘’]/g, '')
    .toLowerCase();
}

/** Filters a list on the phone, ignoring case, accents and punctuation as the directory does. */
export function matchesMemberSearch(
  { fullName, memberNumber }: Pick<MemberSummary, 'fullName' | 'memberNumber'>,
  query: string,
): boolean {
  if (query === '') return true;
  const normalizedText = normalizeSearchText(`${fullName} ${memberNumber}`);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}

/** `Basis Data B`. */
export function getSectionTitle(section: { courseTitle: string; name: string }): string {
  return `${section.courseTitle} ${section.name}`;
}

/** `2026/2027 Genap` gives `26/27 Genap`, and `Semester Genap` gives `Genap`. */
export function abbreviateTermName(termName: string): string {
  return termName.replace(/^semester\s+/i, '').replace(/\d\d(\d\d)\/\d\d(\d\d)/, '$1/$2');
}
