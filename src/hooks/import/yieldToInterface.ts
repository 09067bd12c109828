/** Ends the current task, so that the screen can draw and answer touches during long work. */
export function yieldToInterface(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
