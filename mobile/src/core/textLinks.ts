import { find } from 'linkifyjs';

// Other schemes could start a call or open another app from text that any member can write.
const ALLOWED_URL_PATTERN = /^(https?:\/\/|mailto:)/i;

interface TextSegment {
  text: string;
  url?: string;
}

/** Splits `text` into consecutive segments, of which the links have a `url`. */
export function splitTextByLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const link of find(text).filter(({ href }) => ALLOWED_URL_PATTERN.test(href))) {
    segments.push({ text: text.slice(offset, link.start) }, { text: link.value, url: link.href });
    offset = link.end;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter(segment => segment.text !== '');
}
