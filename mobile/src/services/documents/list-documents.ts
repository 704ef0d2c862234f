import type { DocumentKind } from "@dogear/contract";
import { and, desc, eq, exists, or, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { QueryBuilder } from "drizzle-orm/sqlite-core";
import { isInList } from "../../offline/database/bulk-sql";
import { toLocalRecord } from "../../offline/records/local-record";
import { documentRecords as documents } from "../../offline/records/tables/document.schema";
import { pageRecords as pages } from "../../offline/records/tables/page.schema";
import { recognitionRecords as recognitions } from "../../offline/records/tables/recognition.schema";
import type { Scope } from "../../offline/scope";
import { createSearchPatterns } from "../../offline/database/search-pattern";
import type { DocumentRecord, PageRecord } from "./read-document";

export interface LibraryFilter {
  /** Null for every kind. */
  kind: DocumentKind | null;
  /** Each term must occur in the title, or in the typed or recognized text of a page. */
  searchText: string;
}

export interface LibraryItem {
  document: DocumentRecord;
  pageCount: number;
  /** The later of the document's last edit and its newest page, in milliseconds since the epoch. */
  modifiedAt: number;
  cover: PageRecord | undefined;
  /** The page that contains the most search terms. */
  match: { pageId: string; text: string } | null;
}

const subquery = new QueryBuilder();
const isPageOfDocument = eq(pages.parentId, documents.id);
const title = sql`${documents.data} ->> 'title'`;
/** Typed text replaces the recognized text. */
const pageText = sql`coalesce(${pages.data} ->> 'ocrText', ${recognitions.data} ->> 'text', '')`;

function matchPattern(text: SQL, pattern: string): SQL {
  return sql`((${text}) glob ${pattern})`;
}

function selectFromPages(value: SQLWrapper) {
  return subquery
    .select({ value: sql`${value}` })
    .from(pages)
    .where(isPageOfDocument);
}

/** The first page by the rule of `sortPages`, found without loading the other pages. */
function selectCoverId(): SQL<string | null> {
  const firstListed = sql`select ${pages.id} from json_each(${documents.data}, '$.pageOrder') as entry
    cross join ${pages} on ${pages.id} = entry.value and ${isPageOfDocument} order by entry.key limit 1`;
  const firstUnlisted = selectFromPages(pages.id)
    .orderBy(sql`${pages.data} ->> 'order'`, pages.id)
    .limit(1);
  return sql`coalesce((${firstListed}), ${firstUnlisted})`;
}

function selectMatchingPages(patterns: string[]) {
  const conditions = patterns.map((pattern) => matchPattern(pageText, pattern));
  return subquery
    .select({ match: sql`json_object('pageId', ${pages.id}, 'text', ${pageText})` })
    .from(pages)
    .leftJoin(recognitions, eq(recognitions.parentId, pages.id))
    .where(and(isPageOfDocument, or(...conditions)))
    .orderBy(desc(sql.join(conditions, sql` + `)), pages.createdAt);
}

function createFilterCondition(kind: DocumentKind | null, patterns: string[]): SQL | undefined {
  const termConditions = patterns.map((pattern) =>
    or(matchPattern(title, pattern), exists(selectMatchingPages([pattern]))),
  );
  return and(kind ? eq(sql`${documents.data} ->> 'kind'`, kind) : undefined, ...termConditions);
}

/** Lists the documents that meet the filter, most recently modified first. */
export async function listDocuments(
  { db, records }: Scope,
  { kind, searchText }: LibraryFilter,
  limit: number,
): Promise<LibraryItem[]> {
  const patterns = createSearchPatterns(searchText);
  const newestPageTime = selectFromPages(sql`coalesce(max(${pages.createdAt}), 0)`);
  const modifiedAt = sql<number>`max(${documents.updatedAt}, ${newestPageTime})`;
  const bestMatch = patterns.length > 0 ? selectMatchingPages(patterns).limit(1) : null;
  const rows = await db
    .select({
      document: documents,
      pageCount: sql<number>`${selectFromPages(sql`count(*)`)}`,
      modifiedAt,
      coverId: selectCoverId(),
      match: sql`${bestMatch}`.mapWith(JSON.parse),
    })
    .from(documents)
    .where(createFilterCondition(kind, patterns))
    .orderBy(desc(modifiedAt), documents.id)
    .limit(limit);

  const coverIds = rows.flatMap(({ coverId }) => coverId ?? []);
  const covers = await records.listRecords("page", { where: isInList(pages.id, coverIds) });
  return rows.map(({ document, coverId, ...fields }) => ({
    ...fields,
    document: toLocalRecord(document),
    cover: covers.find(({ id }) => id === coverId),
  }));
}
