import { useEffect, useState } from "react";

import { useRuntime } from "@/shared/runtime/runtime";

import { startVersionedSync, type SyncStatus, type VersionedResource } from "./versioned-sync";

/** Keeps a cached query current. Skip the query while the status is "subscribing". */
export function useVersionedSync(resource: VersionedResource, id: string): SyncStatus {
  const runtime = useRuntime();
  const [status, setStatus] = useState<SyncStatus>("subscribing");
  useEffect(() => startVersionedSync(runtime, resource, id, setStatus), [runtime, resource, id]);
  return status;
}
