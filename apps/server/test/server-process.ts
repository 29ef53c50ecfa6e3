import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import type { Environment } from "#shared/config";

import { createTestEnvironment } from "./environment";

/** The same as in `npm start`. */
const NODE_ARGUMENTS = ["--max-semi-space-size=32", "--import", "tsx"];

export type ServerProcess = {
  url: string;
  process: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
};

/** Runs `entryPath` in a child process, and waits for its first log line with a `port`. */
export async function spawnServer(
  databaseUrl: string,
  environment: Environment = {},
  entryPath = "apps/server/src/main.ts",
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, entryPath], {
    env: { ...createTestEnvironment(databaseUrl), LOG_LEVEL: "info", ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");

  async function stopProcess(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
    child.kill(signal);
    await exit;
  }

  let port: number | undefined;
  for await (const line of createInterface(child.stdout)) {
    ({ port } = JSON.parse(line));
    if (port) break;
  }
  if (!port) throw new Error(`${entryPath} exited before it listened`);
  child.stdout.removeAllListeners("data").resume();
  return { url: `http://127.0.0.1:${port}`, process: child, stop: stopProcess };
}
