import path from "node:path/posix";

import { MAX_LIST_DESCRIPTION_LENGTH, MAX_LIST_TITLE_LENGTH } from "@draftinee/domain/lists";

import { mapWithoutBlocking } from "../collections";
import { convertHtmlToText, parseInteger, truncateText } from "./cell-values";
import { getCell, parseHeader, type CsvRecord, type CsvTable } from "./csv-table";
import { findTitleSkipReason, MAX_KEY_LENGTH, parseFilmReference } from "./film-rows";
import type { ParsedRow } from "./parsed-row";

const EMPTY_RECORD: CsvRecord = { rowNumber: 1, cells: [] };

/** A Letterboxd list file has two tables: one record about the list, and then its films. */
function splitPreamble(table: CsvTable): { preamble: CsvRecord; itemTable: CsvTable } {
  if (table.columns.includes("position")) return { preamble: EMPTY_RECORD, itemTable: table };
  const [preamble = EMPTY_RECORD, header = EMPTY_RECORD, ...records] = table.records;
  return { preamble, itemTable: { ...table, columns: parseHeader(header.cells) ?? [], records } };
}

function parseListRow(table: CsvTable, preamble: CsvRecord): ParsedRow & { sourceKey: string } {
  const title = getCell(table, preamble, "title") || path.parse(table.path).name;
  const description = convertHtmlToText(getCell(table, preamble, "description"));
  const isTruncated =
    title.length > MAX_LIST_TITLE_LENGTH || description.length > MAX_LIST_DESCRIPTION_LENGTH;
  return {
    kind: "list",
    filePath: table.path,
    rowNumber: preamble.rowNumber,
    title: truncateText(title, MAX_LIST_TITLE_LENGTH),
    sourceKey: truncateText(getCell(table, preamble, "uri") || title, MAX_KEY_LENGTH),
    list: { description: truncateText(description, MAX_LIST_DESCRIPTION_LENGTH), ranked: false },
    warning: isTruncated ? "truncated_text" : undefined,
  };
}

/** Returns a row for the list itself, and one for each of its films. */
export async function parseListRows(table: CsvTable): Promise<ParsedRow[]> {
  const { preamble, itemTable } = splitPreamble(table);
  const listRow = parseListRow(table, preamble);
  const itemRows = await mapWithoutBlocking(itemTable.records, (record, index): ParsedRow => {
    const film = parseFilmReference(itemTable, record);
    const position = parseInteger(getCell(itemTable, record, "position")) ?? index + 1;
    return {
      ...film,
      kind: "list_item",
      filePath: table.path,
      rowNumber: record.rowNumber,
      sourceKey: truncateText(getCell(itemTable, record, "uri"), MAX_KEY_LENGTH) || undefined,
      listItem: { listKey: listRow.sourceKey, position },
      skipReason: findTitleSkipReason(film.title),
      warning: getCell(itemTable, record, "description") ? "omitted_note" : undefined,
    };
  });
  return [listRow, ...itemRows];
}
