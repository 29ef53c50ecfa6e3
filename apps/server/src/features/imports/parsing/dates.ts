// date-fns is not used here: loading its `parse` adds 100 MB to every server process.
import { MIN_WATCH_YEAR } from "@draftinee/domain/journal";

import { BadRequestError } from "#shared/http/errors";

import { mapWithoutBlocking } from "../collections";
import { getCell, type Column, type CsvRecord, type CsvTable } from "./csv-table";

const DATE_COLUMNS: Column[] = ["watchedDate", "recordedDate", "ratedDate", "releaseDate"];
const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH_COUNT = MONTH_NAMES.length;

const YEAR_FIRST_DATE = /^(\d{4})[-/.] ?(\d\d?)[-/.] ?(\d\d?)(?!\d)/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_DATE = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const SPREADSHEET_SERIAL = /^\d{5}([.,]\d+)?$/;
const WEEKDAY_OR_TIME = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\d\d?:[\d:]+( [ap]m)?/gi;
const DAY_THEN_MONTH_NAME = /^(?<day>\d\d?)(st|nd|rd|th)? (?<month>[a-z]+) (?<year>\d{4}|\d\d)$/;
const MONTH_NAME_THEN_DAY = /^(?<month>[a-z]+) (?<day>\d\d?)(st|nd|rd|th)? (?<year>\d{4})$/;

type DateOrder = "day-first" | "month-first";

/** Returns a cell's YYYY-MM-DD date, or undefined when the cell is empty or not a date. */
export type DateReader = (record: CsvRecord, column: Column) => string | undefined;

function createDate(year = 0, month = 0, day = 0): Date | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 ? date : undefined;
}

/** Reads a two-digit year as one from 1970 to 2069. */
function expandYear(year: number): number {
  return year < 100 ? 1970 + ((year + 30) % 100) : year;
}

function matchNumbers(text: string, pattern: RegExp): number[] | undefined {
  return pattern.exec(text)?.slice(1).map(Number);
}

/** Reads dates such as "3-Jun-21", "June 3rd, 2021" and "Fri Nov  7 09:07:24 2014". */
function parseDateWithMonthName(text: string): Date | undefined {
  const words = text.toLowerCase().replace(WEEKDAY_OR_TIME, "").replace(/\W+/g, " ").trim();
  const match = DAY_THEN_MONTH_NAME.exec(words) ?? MONTH_NAME_THEN_DAY.exec(words);
  const { year, month = "", day } = match?.groups ?? {};
  const monthIndex = MONTH_NAMES.findIndex((name) => month.startsWith(name));
  return createDate(expandYear(Number(year)), monthIndex + 1, Number(day));
}

function parseDate(text: string, order: DateOrder | undefined): Date | undefined {
  const yearFirstNumbers = matchNumbers(text, YEAR_FIRST_DATE) ?? matchNumbers(text, COMPACT_DATE);
  if (yearFirstNumbers) return createDate(...yearFirstNumbers);

  const [first, second, year] = matchNumbers(text, YEAR_LAST_DATE) ?? [];
  if (year !== undefined) {
    return order === "day-first"
      ? createDate(expandYear(year), second, first)
      : createDate(expandYear(year), first, second);
  }

  // A spreadsheet's serial number counts the days since 1899-12-30.
  if (SPREADSHEET_SERIAL.test(text)) return new Date(Date.UTC(1899, 11, 30 + parseInt(text)));
  return parseDateWithMonthName(text);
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
    if (!date || date.getUTCFullYear() < MIN_WATCH_YEAR) return undefined;
    return date.toISOString().slice(0, 10);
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
