import { useRef, useState } from "react";

type ExclusiveTask = { isRunning: boolean; startTask: () => void };

/** Ignores `startTask` while `task` is running, so that a double tap runs it once. */
export function useExclusiveTask(
  task: () => Promise<unknown>,
  onError: (error: unknown) => void,
): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);

  function startTask(): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void task()
      .catch(onError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { isRunning, startTask };
}
