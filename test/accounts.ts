import { randomUUID } from 'node:crypto';

import { type AxiosInstance, create as createClient } from 'axios';

import type { Schemas } from '../src/types/records';

type Changes = Schemas['Changes'];
type RecordLists = Record<string, object[]>;

/** The device's date in every test that does not set another. */
export const TODAY = '2026-06-12';

const PUSH_LIMIT = 1000;
const ENTITY_ORDER = ['bikes', 'shops', 'jobs', 'serviceLogs', 'storageSessions'];

export interface TestAccount {
  email: string;
  session: Schemas['Session'];
  /** Calls the API as this account. */
  client: AxiosInstance;
  /** Writes as another device would, and throws if a record is rejected. */
  pushChanges(changes: Changes): Promise<void>;
  /** Reads every record that the server holds. */
  pullRecords(): Promise<Changes>;
}

export function createEmailAddress() {
  return `rider-${randomUUID().slice(0, 8)}@example.com`;
}

/** Calls the dev server's inbox and control routes. */
export function getInboxClient() {
  return createClient({ baseURL: process.env.TEST_INBOX_URL });
}

export async function getMessages(email: string) {
  return (await getInboxClient().get('/api/messages', { params: { to: email } })).data;
}

export async function getSignInCode(email: string): Promise<string> {
  return (await getMessages(email)).at(-1).text.match(/\b\d{6}\b/)[0];
}

function splitChanges(changes: RecordLists) {
  const entities = [...new Set([...ENTITY_ORDER, ...Object.keys(changes)])];
  const entries = entities.flatMap((entity) =>
    (changes[entity] ?? []).map((record) => ({ entity, record })),
  );
  const batches: RecordLists[] = [];
  entries.forEach(({ entity, record }, index) => {
    const batch = (batches[Math.floor(index / PUSH_LIMIT)] ??= {});
    (batch[entity] ??= []).push(record);
  });
  return batches;
}

export async function createAccount(changes: Changes = {}): Promise<TestAccount> {
  const email = createEmailAddress();
  const defaults = { timeZone: 'UTC', unitDefault: 'mi', currencyDefault: 'USD' };
  const { data: session } = await getInboxClient().post('/api/sessions', { email, defaults });
  const client = createClient({
    baseURL: process.env.TEST_API_URL,
    headers: { Authorization: `Bearer ${session.token}` },
  });

  async function pushChanges(newChanges: Changes) {
    for (const batch of splitChanges(newChanges)) {
      const { data } = await client.post('/sync', { changes: batch });
      const rejection = data.results.find(
        ({ status }: { status: string }) => status === 'rejected',
      );
      if (rejection) throw new Error(`The server rejected a record: ${JSON.stringify(rejection)}`);
    }
  }

  async function pullRecords() {
    const records: RecordLists = {};
    let page = { hasMore: true, cursor: undefined, changes: {} as RecordLists };
    while (page.hasMore) {
      page = (await client.get('/sync', { params: { since: page.cursor } })).data;
      for (const [entity, list] of Object.entries(page.changes)) {
        records[entity] = [...(records[entity] ?? []), ...list];
      }
    }
    return records;
  }

  await pushChanges(changes);
  return { email, session, client, pushChanges, pullRecords };
}
