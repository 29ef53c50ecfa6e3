import type { Queryable } from "./connection";

type QueryOptions = {
  /** Set to false when the best plan depends on the values, as in a text search. */
  prepare?: boolean;
};

const statementNames = new Map<string, string>();
const propertyNames = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function getPropertyName(columnName: string): string {
  const name =
    propertyNames.get(columnName) ??
    columnName.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
  propertyNames.set(columnName, name);
  return name;
}

/** Runs `text` as a prepared statement. Each snake_case column becomes a camelCase property. */
export async function queryRows<Row>(
  database: Queryable,
  text: string,
  values: unknown[] = [],
  { prepare = true }: QueryOptions = {},
): Promise<Row[]> {
  const name = prepare ? getStatementName(text) : undefined;
  const { fields, rows } = await database.query({ name, text, values, rowMode: "array" });
  const keys = fields.map((field) => getPropertyName(field.name));
  return rows.map((columns) => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = columns[index]));
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(
  database: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, text, values);
  return row;
}

/** For a statement that always returns a row. */
export async function queryRow<Row>(
  database: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, text, values);
  if (row === undefined) throw new Error(`statement returned no row: ${text}`);
  return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(
  database: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<number> {
  const { rowCount } = await database.query({ name: getStatementName(text), text, values });
  return rowCount ?? 0;
}
