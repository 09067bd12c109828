import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import axios from 'axios';

import { startDevServer } from '../../dev/devServer';

const POSTGRES_URL =
  process.env.DATABASE_URL ?? 'postgres://localhost:5432/postgres?sslmode=disable';

function getDatabaseUrl(name: string) {
  return POSTGRES_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

function runSql(databaseName: string, input: string) {
  const flags = ['--no-psqlrc', '--quiet', '--tuples-only', '--no-align', '--set=ON_ERROR_STOP=1'];
  return execFileSync('psql', [...flags, getDatabaseUrl(databaseName)], {
    input,
    encoding: 'utf8',
  });
}

/** A dev server on a database of its own, which a test may kill, back up and restore. */
export async function startRestorableServer() {
  const databaseName = `tappet_test_${randomUUID().replaceAll('-', '')}`;
  const settings = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    HTTP_ADDRESS: '127.0.0.1:0',
    INBOX_ADDRESS: '127.0.0.1:0',
  };
  let server = await startDevServer({ settings });
  const { apiUrl } = server;
  runSql(databaseName, readFileSync(join(__dirname, 'accountBackup.sql'), 'utf8'));

  return {
    apiUrl,
    async signIn(email = `rider-${randomUUID()}@example.com`) {
      return (await axios.post(`${server.inboxUrl}/api/sessions`, { email })).data;
    },
    /** Copies the account's rows, and returns the function that restores them. */
    backUpAccount(userId: string) {
      const backupId = randomUUID();
      runSql(databaseName, `CALL backup.save_account('${backupId}', '${userId}')`);
      return () => runSql(databaseName, `CALL backup.restore_account('${backupId}', '${userId}')`);
    },
    runSql: (statement: string) => runSql(databaseName, statement),
    kill: () => server.stop('SIGKILL'),
    async restart() {
      const HTTP_ADDRESS = apiUrl.replace('http://', '');
      server = await startDevServer({ settings: { ...settings, HTTP_ADDRESS } });
    },
    async stop() {
      await server.stop();
      runSql('postgres', `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
