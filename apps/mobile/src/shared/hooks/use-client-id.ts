import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** Returns one id for the component's lifetime, so that a retried create makes nothing twice. */
export function useClientId(): string {
  const [id] = useState(randomUUID);
  return id;
}
