import { splitWords } from '../text';
import {
  ACTIONS_BY_WORD,
  DETAIL_WORD,
  FILLER_WORDS,
  SPELLINGS,
  SYNONYMS,
  type WorkAction,
} from './vocabulary';

/** "Change rear tyres" is the action `replace` on the subject "tire", with the detail "rear". */
export interface WorkPhrase {
  subject: string;
  actions: WorkAction[];
  details: string[];
}

function toCanonicalWord(word: string): string {
  const singular = word.replace(/([a-z]{2}[^s])s$/, '$1');
  return SPELLINGS.get(singular) ?? singular;
}

function classifyWords(text: string): WorkPhrase {
  const words = splitWords(text)
    .map(toCanonicalWord)
    .filter((word) => !FILLER_WORDS.has(word));
  return {
    subject: words
      .filter((word) => !ACTIONS_BY_WORD.has(word) && !DETAIL_WORD.test(word))
      .join(' '),
    actions: words.flatMap((word) => ACTIONS_BY_WORD.get(word) ?? []),
    details: words.filter((word) => DETAIL_WORD.test(word)),
  };
}

const PARENTHESES = /\([^()]*\)/g;

export function parseWorkPhrase(text: string): WorkPhrase {
  const phrase = classifyWords(text.replace(PARENTHESES, ' '));
  phrase.details.push(...(text.match(PARENTHESES) ?? []));
  // "Annual service" and "12k inspection" name no part.
  if (phrase.subject === '' && phrase.details.length > 0 && /service|inspection/i.test(text)) {
    return { ...phrase, subject: 'general' };
  }
  const synonym = SYNONYMS.get(phrase.subject);
  if (synonym === undefined) return phrase;
  const { subject, actions } = classifyWords(synonym);
  return { ...phrase, subject, actions: phrase.actions.length > 0 ? phrase.actions : actions };
}

/** Digits keep "2,6 L" and "10W/40" whole. The group keeps the separators in the result. */
const SEPARATOR = /([,/](?!\d)|[;\n&+]|\.\s|\s(?:and|und|-)\s|\s(?:with|mit|w\/) ?(?=filter))/i;

/** In "Oil and filter" or "Fork seals and oil", a neighbor says which filter or oil is meant. */
function completePiece(piece: string, index: number, pieces: readonly string[]): string {
  const previous = pieces[index - 1] ?? '';
  const { subject } = classifyWords(piece);
  if (subject === 'filter' && parseWorkPhrase(previous).subject === 'engine oil') {
    return piece.replace(/filter/i, 'oil $&');
  }
  if (subject === 'air' && /filter/i.test(pieces[index + 1] ?? '')) return `${piece} filter`;
  const [oiledPart] = /fork|shock|final drive|transmission|gearbox|primary/i.exec(previous) ?? [];
  const isOilOfPart = subject === 'oil' && oiledPart && !/oil|fluid/i.test(previous);
  return isOilOfPart ? piece.replace(/oil/i, `${oiledPart} oil`) : piece;
}

/**
 * Splits a description into its pieces of work. A piece without a subject or with an open
 * parenthesis stays with its neighbor, so "Clean and lube chain" is one piece.
 */
export function splitWork(description: string): string[] {
  const pieces: string[] = [];
  const segments = description.split(SEPARATOR);
  let current = '';
  let hasSubject = false;
  for (let index = 0; index < segments.length; index += 2) {
    const segment = segments[index] ?? '';
    const segmentHasSubject = parseWorkPhrase(segment).subject !== '';
    const isInParentheses = current.lastIndexOf('(') > current.lastIndexOf(')');
    if (hasSubject && segmentHasSubject && !isInParentheses) {
      pieces.push(current);
      current = segment;
    } else current += (segments[index - 1] ?? '') + segment;
    hasSubject ||= segmentHasSubject;
  }
  return [...pieces, current]
    .map((piece) => piece.replace(/^[\s,;]+|[\s,;]+$/g, ''))
    .filter((piece) => piece !== '')
    .map(completePiece);
}
