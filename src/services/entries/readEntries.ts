import orderBy from "lodash/orderBy";

import { findEntry, findRecentLocation } from "@/database/entryRepository";
import { listEventTags } from "@/database/eventTagRepository";
import {
  listEntryItems,
  listEntryItemsOnDate,
  listLetterItems,
  type EntryItem,
} from "@/database/timelineQueries";
import type { Coordinates } from "@/domain/coordinates";
import type { LocalDate } from "@/domain/dates";
import type { Entry, EventTag } from "@/domain/entry";
import { toPage, type Page, type PageRequest } from "@/domain/page";
import type { TimelineCursor, TimelineItem } from "@/domain/timeline";

import type { ServiceContext } from "../context";

const RECENT_ENTRY_COUNT = 200;

function getCursor({ date, time, id }: TimelineItem): TimelineCursor {
  return { date, time, id };
}

export function getEntry(context: ServiceContext, id: string): Promise<Entry | null> {
  return context.database.read((sql) => findEntry(sql, id));
}

/** Returns the tags in use, most recently used first. */
export function getEventTags(context: ServiceContext): Promise<EventTag[]> {
  return context.database.read(listEventTags);
}

/** Returns the newest location among the latest `RECENT_ENTRY_COUNT` entries. */
export function getRecentLocation(context: ServiceContext): Promise<Coordinates | null> {
  return context.database.read((sql) => findRecentLocation(sql, RECENT_ENTRY_COUNT));
}

/** Returns a page of the entries of `date`, newest first. */
export async function getDayPage(
  context: ServiceContext,
  date: LocalDate,
  { cursor, limit }: PageRequest<TimelineCursor>,
): Promise<Page<EntryItem, TimelineCursor>> {
  const items = await context.database.read((sql) =>
    listEntryItemsOnDate(sql, date, { cursor, limit: limit + 1 }),
  );
  return toPage(items, limit, getCursor);
}

/** Returns a page of entries and first readings, newest first. */
export function getTimelinePage(
  context: ServiceContext,
  { cursor, limit }: PageRequest<TimelineCursor>,
): Promise<Page<TimelineItem, TimelineCursor>> {
  return context.database.read(async (sql) => {
    const request = { cursor, limit: limit + 1 };
    const items = [
      ...(await listEntryItems(sql, request)),
      ...(await listLetterItems(sql, request)),
    ];
    const sortedItems = orderBy(items, ["date", "time", "id"], ["desc", "desc", "desc"]);
    return toPage(sortedItems, limit, getCursor);
  });
}
