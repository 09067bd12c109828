import { useRef, useState } from 'react';

/** Returns a trigger that ignores calls while `action` runs, and whether it is running. */
export function useSingleRun(action: () => Promise<void>): [() => void, boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // A double tap arrives before the render that disables the button.
  const isRunningRef = useRef(false);

  async function run(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [run, isRunning];
}
