import { useRef, useState } from "react";

import { showErrorToast } from "@/shared/ui/toast";

/** Wraps `action` so that it cannot run twice at once and a rejection shows a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): [runAction: (...args: Args) => void, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update renders.
  const isRunningRef = useRef(false);

  function runAction(...args: Args): void {
    if (isRunningRef.current) return;
    const result = action(...args);
    if (!(result instanceof Promise)) return;

    isRunningRef.current = true;
    setIsRunning(true);
    void result.catch(showErrorToast).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return [runAction, isRunning];
}
