import {
  listLetterChain,
  listLettersByCreation,
  type CreationCursor,
  type LetterFilter,
} from "@/database/letterListQueries";
import type { LetterSummary } from "@/domain/letter";
import { toPage, type Page, type PageRequest } from "@/domain/page";

import type { ServiceContext } from "../context";

export type { CreationCursor, LetterFilter };

/** The most letters that a chain lists in each direction. */
const CHAIN_LIMIT = 20;

/** Returns one page of the letters that match `filter`, newest first. */
export async function getLetterPage(
  context: ServiceContext,
  filter: LetterFilter,
  { cursor, limit }: PageRequest<CreationCursor>,
): Promise<Page<LetterSummary, CreationCursor>> {
  const rows = await context.database.read((sql) =>
    listLettersByCreation(sql, filter, cursor, limit + 1),
  );
  return toPage(rows, limit, ({ createdAt, id }) => ({ createdAt, id }));
}

/** Returns letter `id`, the letters that it answers and the replies to it, oldest first. */
export function getLetterChain(context: ServiceContext, id: string): Promise<LetterSummary[]> {
  return context.database.read((sql) => listLetterChain(sql, id, CHAIN_LIMIT));
}
