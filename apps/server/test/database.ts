import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";

import pg from "pg";

import { connectDatabase } from "#shared/database/connection";
import { OperatorError } from "#shared/operator-error";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/draftinee_dev";
const INSUFFICIENT_PRIVILEGE_CODE = "42501";

/** Returns the development database's URL. Tests and benchmarks create theirs on its server. */
export function getDevDatabaseUrl(): string {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const database = await connectDatabase(buildDatabaseUrl("postgres"), 1);
  try {
    await database.query("set statement_timeout = 0");
    return await database.query(text, values);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_CODE) {
      throw new OperatorError(
        `${error.message}. Give the role in DATABASE_URL the CREATEDB attribute.`,
      );
    }
    throw error;
  } finally {
    await database.end();
  }
}

export async function hasDatabase(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await runMaintenanceQuery("select from pg_database where datname = $1", [
    getDatabaseName(databaseUrl),
  ]);
  return rowCount === 1;
}

export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : "template0");
  await runMaintenanceQuery(`create database ${name} template ${template} encoding 'UTF8'`);
}

/** Creates a database with a random name, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = buildDatabaseUrl(`draftinee_test_${randomBytes(6).toString("hex")}`);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(`drop database if exists ${name} with (force)`);
}
