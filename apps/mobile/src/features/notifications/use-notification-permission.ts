import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useRuntime, type Runtime } from "@/shared/runtime/runtime";

import { permissionChanged, permissionRequested, selectIsFirstRequest } from "./permission-slice";

export async function requestPermission({ services, store }: Runtime): Promise<void> {
  store.dispatch(permissionRequested());
  store.dispatch(permissionChanged(await services.notifications.requestPermission()));
}

/** Shows the system's permission prompt once, the first time that `shouldAsk` is true. */
export function useNotificationPermission(shouldAsk: boolean): void {
  const runtime = useRuntime();
  const isFirstRequest = useSelector(selectIsFirstRequest);
  useEffect(() => {
    if (shouldAsk && isFirstRequest) void requestPermission(runtime);
  }, [isFirstRequest, runtime, shouldAsk]);
}
