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
  const synonym = SYNONYMS.get(phrase.subject);
  if (synonym === undefined) return phrase;
  const { subject, actions } = classifyWords(synonym);
  return { ...phrase, subject, actions: phrase.actions.length > 0 ? phrase.actions : actions };
}

/** A comma between digits is a decimal comma. The group keeps the separators in the result. */
const SEPARATOR = /(,(?!\d)|[;\n]|\s(?:and|und|\/)\s|[&+])/i;

/**
 * Splits a description into its pieces of work. A piece without a subject or with an open
 * parenthesis stays with its neighbor, so "Clean and lube chain" is one piece.
 */
export function splitWork(description: string): string[] {
  const pieces: string[] = [];
  const segments = description.split(SEPARATOR);
  let current = segments[0] ?? '';
  for (let index = 1; index < segments.length; index += 2) {
    const next = segments[index + 1] ?? '';
    const isComplete = !/\([^)]*$/.test(current) && parseWorkPhrase(current).subject !== '';
    if (isComplete && parseWorkPhrase(next).subject !== '') {
      pieces.push(current);
      current = next;
    } else current += segments[index] + next;
  }
  return [...pieces, current]
    .map((piece) => piece.replace(/^[\s,;]+|[\s,;]+$/g, ''))
    .filter((piece) => piece !== '');
}
