export async function readSecret(key: string): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeSecret(key: string, value: string): Promise<void> {
  localStorage.setItem(key, value);
}

export async function deleteSecret(key: string): Promise<void> {
  localStorage.removeItem(key);
}

/** Calls `listener` when another tab changes `key` or clears the storage. */
export function subscribeToSecret(key: string, listener: () => void): () => void {
  function handleStorageEvent(event: StorageEvent): void {
    if (event.key === key || event.key === null) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
