import { MIN_WATCH_YEAR } from "@draftinee/domain/journal";
import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { isExists } from "date-fns/isExists";
import { parse } from "date-fns/parse";

import { BadRequestError } from "#shared/http/errors";

import { mapWithoutBlocking } from "../collections";
import { getCell, type Column, type CsvRecord, type CsvTable } from "./csv-table";

const DATE_COLUMNS: Column[] = ["watchedDate", "recordedDate", "ratedDate", "releaseDate"];
const MONTH_COUNT = 12;

const YEAR_FIRST_DATE = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)(?!\d)/;
const YEAR_LAST_DATE = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const SPREADSHEET_SERIAL = /^\d{5}([.,]\d+)?$/;
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);
const WEEKDAY_OR_TIME = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\d\d?:[\d:]+( [ap]m)?/gi;
const OTHER_FORMATS = ["do MMMM yy", "do MMMM yyyy", "MMMM do yyyy", "yyyyMMdd"];

type DateOrder = "day-first" | "month-first";

/** Returns a cell's YYYY-MM-DD date, or undefined when the cell is empty or not a date. */
export type DateReader = (record: CsvRecord, column: Column) => string | undefined;

function createDate(year = 0, month = 0, day = 0): Date | undefined {
  return isExists(year, month - 1, day) ? new Date(year, month - 1, day) : undefined;
}

function matchNumbers(text: string, pattern: RegExp): number[] | undefined {
  return pattern.exec(text)?.slice(1).map(Number);
}

function parseDate(text: string, order: DateOrder | undefined): Date | undefined {
  const yearFirstNumbers = matchNumbers(text, YEAR_FIRST_DATE);
  if (yearFirstNumbers) return createDate(...yearFirstNumbers);

  const [first, second, year] = matchNumbers(text, YEAR_LAST_DATE) ?? [];
  if (year !== undefined) {
    const fullYear = year < 100 ? parse(String(year), "yy", new Date()).getFullYear() : year;
    return order === "day-first"
      ? createDate(fullYear, second, first)
      : createDate(fullYear, first, second);
  }

  if (SPREADSHEET_SERIAL.test(text)) return addDays(SPREADSHEET_EPOCH, Number.parseInt(text));

  const words = text.replace(WEEKDAY_OR_TIME, "").replace(/\W+/g, " ").trim();
  return OTHER_FORMATS.map((format) => parse(words, format, new Date())).find(
    (date) => date.getFullYear() >= MIN_WATCH_YEAR,
  );
}

/** Returns the order of a date that has only one reading, such as 31/01/2024. */
function findEvidentOrder(text: string): DateOrder | undefined {
  const [first = 0, second = 0] = matchNumbers(text, YEAR_LAST_DATE) ?? [];
  if (first > MONTH_COUNT && second <= MONTH_COUNT) return "day-first";
  return second > MONTH_COUNT && first <= MONTH_COUNT ? "month-first" : undefined;
}

function isAmbiguous(text: string): boolean {
  const [first = 0, second = 0] = matchNumbers(text, YEAR_LAST_DATE) ?? [];
  return first !== second && first <= MONTH_COUNT && second <= MONTH_COUNT;
}

/** The reader refuses a date such as 04/01/2023 unless the table's other dates agree on an order. */
export async function createDateReader(table: CsvTable): Promise<DateReader> {
  const orders = new Set<DateOrder | undefined>();
  await mapWithoutBlocking(table.records, (record) => {
    for (const column of DATE_COLUMNS) orders.add(findEvidentOrder(getCell(table, record, column)));
  });
  orders.delete(undefined);
  const [tableOrder] = orders.size === 1 ? orders : [];

  return (record, column) => {
    const text = getCell(table, record, column);
    if (!text) return undefined;
    if (!tableOrder && isAmbiguous(text)) {
      throw new BadRequestError(
        `We can't tell whether the day or the month comes first in “${text}” (${table.path}, row ${record.rowNumber}). Save the dates as year-month-day, like 2024-01-31, and try again.`,
      );
    }
    const date = parseDate(text, findEvidentOrder(text) ?? tableOrder);
    if (!date || date.getFullYear() < MIN_WATCH_YEAR) return undefined;
    return formatISO(date, { representation: "date" });
  };
}

/**
 * Returns noon UTC on `date`, which is that date in nearly every time zone. Adding `rowNumber`
 * milliseconds keeps one day's rows in file order. The result precedes any edit made after it.
 */
export function convertToTimestamp(date: string, rowNumber: number): string {
  const oneHourAgo = Date.now() - 3_600_000;
  return new Date(Math.min(Date.parse(`${date}T12:00Z`), oneHourAgo) + rowNumber).toISOString();
}
