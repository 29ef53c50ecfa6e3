import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";

/** Returns the address that the outermost trusted proxy saw; earlier entries can be forged. */
export function getClientAddress(http: Context, trustedProxyCount: number): string {
  const forwardedAddresses = http.req.header("x-forwarded-for")?.split(",") ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(http).remote.address ?? ""];
  const index = Math.max(0, addresses.length - 1 - trustedProxyCount);
  return addresses[index]?.trim() ?? "";
}
