import { sql, type Expression, type SqlBool } from 'kysely';

import { normalizeSearchText } from '../../lib/text/normalizeSearchText';

type NormalizedColumn = 'searchText' | 'key';

/**
 * Builds the condition that `column` contains every word of `search`, in any order. It uses
 * `instr`, since `like` would read % and _ in `search` as wildcards.
 */
export function matchAllWords(column: NormalizedColumn, search: string): Expression<SqlBool> {
  const conditions = normalizeSearchText(search)
    .split(' ')
    .map((word) => sql`instr(${sql.ref(column)}, ${word}) > 0`);
  return sql<SqlBool>`${sql.join(conditions, sql` and `)}`;
}
