import { spawnSync } from 'node:child_process';

import { SERVER_ENVIRONMENT } from '@/dev/environment';

export const POETRY_RUN = 'poetry -C server run';

/** Returns whether `command` succeeded in the server's virtual environment. */
function runServerCommand(command: string, stdio: 'inherit' | 'ignore'): boolean {
  const options = { shell: true, stdio, env: SERVER_ENVIRONMENT };
  return spawnSync(`${POETRY_RUN} ${command}`, options).status === 0;
}

/** Returns false after printing the reason when the server cannot start. */
export function prepareServer(): boolean {
  if (!runServerCommand('python -c "import aiosmtpd, flask_smorest, psycopg"', 'ignore')) {
    console.error("The server's packages are missing. With Poetry 2: poetry -C server install");
    return false;
  }
  return (
    runServerCommand('python ../dev/server/create_database.py', 'inherit') &&
    runServerCommand('flask --app clearhop db upgrade', 'inherit')
  );
}
