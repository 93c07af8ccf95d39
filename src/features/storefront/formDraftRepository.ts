import { z } from 'zod/v3';

import type { Db } from '../../database/schema';
import type { FormDraftRow } from '../../database/tables/formDrafts';

const formDraftSchema = z.object({
  /** Only the edited fields, so that the others keep following the server. */
  values: z.record(z.union([z.string(), z.boolean(), z.array(z.string())])),
  /** Absent unless the photos were edited. `expiresAt` is in milliseconds since the epoch. */
  photos: z.object({ ids: z.array(z.string()), expiresAt: z.number() }).optional(),
  /** Present once the form has tried to create its product, which the server may therefore hold. */
  idempotencyKey: z.string().optional(),
});

export type FormDraft = z.infer<typeof formDraftSchema>;

type FormDraftId = Pick<FormDraftRow, 'email' | 'key'>;

export const EMPTY_DRAFT: FormDraft = { values: {} };

export function isDraftEmpty({ values, photos, idempotencyKey }: FormDraft): boolean {
  return Object.keys(values).length === 0 && !photos && !idempotencyKey;
}

/** Leaves out expired photos. Returns EMPTY_DRAFT for a missing or invalid row. */
export async function readFormDraft(db: Db, id: FormDraftId, now: Date): Promise<FormDraft> {
  const row = await db
    .selectFrom('formDrafts')
    .select('content')
    .where((builder) => builder.and(id))
    .executeTakeFirst();
  const draft = row && formDraftSchema.safeParse(JSON.parse(row.content)).data;
  if (!draft) return EMPTY_DRAFT;
  const { photos, ...draftWithoutPhotos } = draft;
  return photos && photos.expiresAt > now.getTime() ? draft : draftWithoutPhotos;
}

/** An empty draft deletes the row. */
export async function writeFormDraft(db: Db, id: FormDraftId, draft: FormDraft): Promise<void> {
  const query = isDraftEmpty(draft)
    ? db.deleteFrom('formDrafts').where((builder) => builder.and(id))
    : db.replaceInto('formDrafts').values({ ...id, content: JSON.stringify(draft) });
  await query.execute();
}
