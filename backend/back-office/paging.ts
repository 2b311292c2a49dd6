import { z } from 'zod';

const LAST_PAGE = 1_000_000;

export const pageQuery = z.object({ page: z.coerce.number().int().min(1).max(LAST_PAGE).catch(1) });

export interface Paged<Item> {
  items: Item[];
  page: number;
  hasMore: boolean;
}

interface Pageable<Item> {
  limit(count: number): { offset(count: number): { execute(): Promise<Item[]> } };
}

/** A page past the end gives the first: a queue shrinks while it is being read. */
export async function readPage<Item>(
  query: Pageable<Item>,
  page: number,
  size: number,
): Promise<Paged<Item>> {
  const rows = await query
    .limit(size + 1)
    .offset((page - 1) * size)
    .execute();
  if (rows.length === 0 && page > 1) return readPage(query, 1, size);
  return { items: rows.slice(0, size), page, hasMore: rows.length > size };
}
