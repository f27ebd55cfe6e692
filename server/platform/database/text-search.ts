import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { customType, index, type IndexBuilder, type ExtraConfigColumn } from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

const MAX_QUERY_WORDS = 8;

/** Accents and vowel points, which NFKD has split from their letters, and invisible hyphens and joiners. */
const MARKS = String.raw`[\u00ad\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u3099\u309a\ufe0f]`;
/** Left in, it would make the parser keep "ana.lopez" whole and drop "<b>". */
const ASCII_PUNCTUATION = String.raw`[\u0021-\u002f\u003a-\u0040\u005b-\u0060\u007b-\u007e]`;
/** Chinese and Japanese have no spaces, so each ideograph counts as a word, and so does each run of katakana. */
const IDEOGRAPH = String.raw`[\u3400-\u9fff]|[\u30a1-\u30fa\u30fc]+`;

function replaceAll(text: SQLWrapper, pattern: string, replacement: string): SQL {
  return sql`regexp_replace(${text}, ${sql.raw(`'${pattern}', '${replacement}'`)}, 'g')`;
}

/** Stored text and typed text both pass through here, in the database, so the two always agree. */
function wordsOf(text: SQLWrapper, aroundApostrophe: string): SQL {
  const bare = sql`lower(${replaceAll(sql`normalize(${text}, NFKD)`, MARKS, '')})`;
  const plain = sql`replace(replace(replace(translate(${bare}, 'øłđıς’', 'oldiσ'''), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe')`;
  const joined = replaceAll(plain, String.raw`''([[:alpha:]]+)`, aroundApostrophe);
  return sql`to_tsvector('simple', ${replaceAll(replaceAll(joined, ASCII_PUNCTUATION, ' '), IDEOGRAPH, String.raw` \& `)})`;
}

/** "O'Neil" is stored as "oneil" and "neil", so it is found however it is typed. */
function storedWords(columns: string[], weight: 'A' | 'B'): SQL {
  const text = sql.raw(columns.map((name) => `coalesce("${name}", '')`).join(` || ' ' || `));
  return sql`setweight(${wordsOf(text, String.raw`\1 \1`)}, ${sql.raw(`'${weight}'`)})`;
}

/**
 * A generated column of a row's words, without case or accents. Takes SQL column names; words of the `title` rank
 * above those of the `body`. Give it a `searchIndex`.
 */
export function searchColumn({
  title = [],
  body = [],
}: {
  title?: string[];
  body?: string[];
}): ReturnType<ReturnType<typeof tsvector>['generatedAlwaysAs']> {
  const parts = [title.length > 0 && storedWords(title, 'A'), body.length > 0 && storedWords(body, 'B')];
  return tsvector().generatedAlwaysAs(
    sql.join(
      parts.filter((part) => part !== false),
      sql` || `,
    ),
  );
}

/** With no list of pending entries, which every search would have to read through. */
export function searchIndex(column: ExtraConfigColumn): IndexBuilder {
  return index().using('gin', column).with({ fastupdate: 'off' });
}

/** Rows of `word`: the first few distinct words of typed text, spelt as `searchColumn` stores them. */
export function typedWords(typed: string | SQLWrapper): SQL {
  return sql`(
    select lexeme as word from unnest(${wordsOf(sql`${typed}::text`, String.raw`\1`)})
    order by positions[1] limit ${sql.raw(String(MAX_QUERY_WORDS))})`;
}

/** A tsquery that wants every typed word as the start of a word. Null, and so no match, without words. */
export function prefixQuery(typed: string | SQLWrapper): SQL {
  return sql`(select string_agg(quote_literal(word) || ':*', ' & ')::tsquery from ${typedWords(typed)} as words)`;
}
