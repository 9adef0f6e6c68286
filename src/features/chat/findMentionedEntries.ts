import type { MemoryEntry } from '@/generated/api';

// The server matches memory entries with the same words.
import wordsByRelation from '../../../server/internal/textmatch/relations.json';

const CANONICAL_RELATIONS = new Map(
  Object.entries(wordsByRelation).flatMap(([relation, words]) =>
    words.split(', ').map((word) => [word, relation] as const),
  ),
);
const FILLER_WORDS = new Set('my is s aku saya gue gw ku itu adalah nama namanya'.split(' '));
const HONORIFICS = new Set('bapak pak ibu bu mas mbak kak bang om tante dr mr mrs ms'.split(' '));

function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function getRelation(word: string): string | undefined {
  return CANONICAL_RELATIONS.get(word.toLowerCase().replace(/ku$/, ''));
}

function splitTerms(text: string): string[] {
  return splitWords(text.toLowerCase()).filter((word) => !FILLER_WORDS.has(word));
}

/** A relation is a whole fact, as in "istri saya". "istri Budi" is somebody else's. */
function listEntryRelations({ kind, name, facts }: MemoryEntry): string[] {
  if (kind !== 'person') return [];
  return [name, ...facts.split(/[,;.\n]/)].flatMap(
    (fact) => getRelation(splitTerms(fact).join(' ')) ?? [],
  );
}

/** Omits a relation that precedes a name, as in "Ibu Ani" or "istri Budi". */
function listTextRelations(text: string): string[] {
  return splitWords(text).flatMap((word, index, words) =>
    /^\p{Lu}/u.test(words[index + 1] ?? '') ? [] : (getRelation(word) ?? []),
  );
}

function listNameTerms({ name }: MemoryEntry): string[] {
  const terms = splitTerms(name);
  return getRelation(terms.join(' ')) ? [] : terms.filter((term) => !HONORIFICS.has(term));
}

/** Returns the entries that `text` mentions by name, by a person's first name or by relation. */
export function findMentionedEntries(text: string, entries: readonly MemoryEntry[]): MemoryEntry[] {
  const terms = new Set(splitTerms(text).flatMap((term) => [term, term.replace(/(ku|nya)$/, '')]));
  const relations = listTextRelations(text);
  const named = entries.filter((entry) => {
    const nameTerms = listNameTerms(entry);
    return nameTerms.length > 0 && nameTerms.every((term) => terms.has(term));
  });
  const matchedTerms = named.flatMap(listNameTerms);

  function hasFirstName(entry: MemoryEntry): boolean {
    const [firstName] = listNameTerms(entry);
    if (entry.kind !== 'person' || !firstName || getRelation(firstName)) return false;
    return terms.has(firstName) && !matchedTerms.includes(firstName);
  }

  return entries.filter(
    (entry) =>
      named.includes(entry) ||
      hasFirstName(entry) ||
      listEntryRelations(entry).some((relation) => relations.includes(relation)),
  );
}
