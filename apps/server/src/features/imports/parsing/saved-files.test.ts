import { describe, expect, test } from "vitest";

import { buildZip, encodeContent } from "#test/factories/imports";

import { parseUpload } from "./parse-upload";

const HEADER = "Name,Year,Rating,Rewatch,Watched Date";
const LINE = "Amélie,2001,4.5,Yes,2021-05-30";

function parseDiary(content) {
  return parseUpload({ path: "diary.csv", bytes: encodeContent(content) });
}

async function listWatchDates(...cells) {
  const rows = await parseDiary([HEADER, ...cells.map((cell) => `Heat,1995,,,"${cell}"`)]);
  return rows.map((row) => row.watchedOn);
}

test.each([
  ["a BOM", `\uFEFF${HEADER}\n${LINE}`],
  ["UTF-16 and tabs", Buffer.from(`\uFEFF${HEADER}\r\n${LINE}`.replaceAll(",", "\t"), "utf16le")],
  ["CR line ends", `${HEADER}\r${LINE}\r`],
  ["blank rows", [HEADER, "", ",,,,", LINE, "  ", ""]],
  ["a title above the header", ["My diary,", "Year,2021", "", HEADER, LINE]],
  ["a conflict marker above the header", ["<<<<<<< HEAD", HEADER, LINE]],
  ["another header case", [HEADER.toUpperCase(), LINE]],
  ["TRUE in the spreadsheet's language", [HEADER, LINE.replace("Yes", "WAHR")]],
  ["a Date Watched column", [HEADER.replace("Watched Date", "Date Watched"), LINE]],
  ["a whole row in one cell", [HEADER, '"""Amélie"",2001,4.5,Yes,2021-05-30"']],
  ["spaces after the delimiters", [HEADER, '"Amélie", 2001, "4.5", Yes, 2021-05-30']],
  [
    "semicolons and a decimal comma",
    ["sep=;", HEADER.replaceAll(",", ";"), "Amélie;2001;4,5;Yes;2021-05-30"],
  ],
  [
    "an index, an extra column and another order",
    [
      ",Watched Date,Average Rating,Rewatch,Rating,Year,Title",
      "0,2021-05-30,3,TRUE,4.5,2001.0,Amélie",
    ],
  ],
])("reads a diary with %s", async (_, content) => {
  expect(await parseDiary(content)).toMatchObject([
    { title: "Amélie", year: 2001, rating: 4.5, rewatch: true, watchedOn: "2021-05-30" },
  ]);
});

test("reads No as a first viewing", async () => {
  expect(await parseDiary([HEADER, "Heat,1995,,No,2021-05-30"])).toMatchObject([
    { rewatch: false },
  ]);
});

test.each([
  ["4.5", "04. Mai"],
  ["4.5", "4-May"],
  ["4.5", "04.05.2027"],
  ["4.5", "2027-05-04"],
  ["4.5", "46511"],
  ["Amélie", "#NAME?"],
  ["Amélie", "#¿NOMBRE?"],
  ["Sweet", "#ERROR!"],
])("skips a row in which a spreadsheet turned %s into %s", async (value, cell) => {
  const rows = await parseDiary([`${HEADER},Review`, `${LINE},Sweet`.replace(value, cell)]);

  expect(rows).toMatchObject([{ skipReason: "altered_by_spreadsheet" }]);
});

test("numbers rows as a spreadsheet does", async () => {
  const rows = await parseDiary([HEADER, '"Two\nlines",1995,,,2021-05-30', "", LINE]);

  expect(rows.map((row) => row.rowNumber)).toEqual([2, 4]);
});

describe("dates", () => {
  test.each([
    "30/05/2021",
    "5/30/2021",
    "5/30/21",
    "30.05.2021",
    "30-05-2021",
    "2021/05/30",
    "2021-05-30 00:00:00",
    "30 May 2021",
    "30-May-21",
    "Sunday, May 30, 2021",
    "20210530",
    "44346",
  ])("reads %s", async (cell) => {
    expect(await listWatchDates(cell)).toEqual(["2021-05-30"]);
  });

  test("takes the order of day and month from another row", async () => {
    expect(await listWatchDates("02-06-2024", "13-06-2024")).toEqual(["2024-06-02", "2024-06-13"]);
  });

  test("refuses a file in which every date has two readings", async () => {
    await expect(listWatchDates("04/01/2023", "05/02/2023")).rejects.toThrow(
      "We can't tell whether the day or the month comes first in “04/01/2023” (diary.csv, row 2)",
    );
  });

  test("refuses a date with two readings in a file that uses both orders", async () => {
    await expect(listWatchDates("13/01/2023", "01/14/2023", "04/01/2023")).rejects.toThrow("row 4");
  });
});

describe("refusals", () => {
  test.each([
    ["", "diary.csv is empty"],
    [[HEADER], "diary.csv has no rows to import"],
    ["%PDF-1.7", "diary.csv isn't a Letterboxd or IMDb export"],
    [["Year,Watched Date", "1995,2021-05-30"], "diary.csv has no Name or Title column"],
    [[HEADER, LINE, '"Heat,1995,,,2021-05-30', LINE], "Row 3 of diary.csv"],
    ["PK\x03\x04 truncated", "That zip is damaged"],
  ])("names the cause for %j", async (content, message) => {
    await expect(parseDiary(content)).rejects.toThrow(message);
  });

  test("asks for UTF-8 rather than garble a Windows-1252 title", async () => {
    const bytes = Buffer.from(`${HEADER}\n${LINE}`, "latin1");

    await expect(parseDiary(bytes)).rejects.toThrow("letters in row 2 are unreadable");
  });

  test("tells the owner of a workbook to save it as CSV", async () => {
    const workbook = await buildZip({ "xl/workbook.xml": "<workbook/>" });

    await expect(parseDiary(workbook)).rejects.toThrow("save it as CSV");
  });

  test("refuses 200,001 rows", async () => {
    await expect(parseDiary(`Name,Watched Date\n${"A,\n".repeat(200_001)}`)).rejects.toThrow(
      "up to 200,000 rows",
    );
  });

  test("refuses a zip that unpacks to more than 100 MB", async () => {
    const archive = await buildZip({ "diary.csv": Buffer.alloc(100 * 1024 * 1024 + 1) });

    await expect(parseDiary(archive)).rejects.toThrow("unpacks to more than 100 MB");
  });
});
