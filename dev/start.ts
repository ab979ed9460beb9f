/** `npm run dev`: prepares the database, then runs every development process until Ctrl-C. */
import { concurrently } from 'concurrently';

import { API_URL, PORTS, PREVIEW_URL } from '@/dev/addresses';
import {
  MAIL_DIRECTORY,
  METRO_ENVIRONMENT,
  PREVIEW_ENVIRONMENT,
  SERVER_ENVIRONMENT,
} from '@/dev/environment';
import { POETRY_RUN, prepareServer } from '@/dev/prepareServer';

const PROCESSES = [
  {
    name: 'api',
    command: `${POETRY_RUN} gunicorn --bind 0.0.0.0:${PORTS.api} --reload`,
    env: SERVER_ENVIRONMENT,
  },
  {
    name: 'worker',
    command: `${POETRY_RUN} celery --quiet --app clearhop.worker worker --loglevel WARNING`,
    env: SERVER_ENVIRONMENT,
  },
  {
    name: 'mail',
    command: `${POETRY_RUN} python ../dev/server/smtp_sink.py ${PORTS.smtp} "${MAIL_DIRECTORY}"`,
    env: SERVER_ENVIRONMENT,
  },
  {
    name: 'metro',
    command: `expo start --dev-client --port ${PORTS.metro}`,
    env: METRO_ENVIRONMENT,
  },
  {
    name: 'preview',
    command: `expo start --port ${PORTS.preview} ./dev`,
    env: PREVIEW_ENVIRONMENT,
  },
];

function printAddresses(): void {
  console.log(`
  Preview        ${PREVIEW_URL}
  Phone (Metro)  http://${METRO_ENVIRONMENT.REACT_NATIVE_PACKAGER_HOSTNAME}:${PORTS.metro}
  API            ${API_URL} (from a phone: ${METRO_ENVIRONMENT.EXPO_PUBLIC_API_URL})
  SMTP sink      127.0.0.1:${PORTS.smtp} (sign-in codes appear below, after [mail])
`);
}

if (!prepareServer()) process.exit(1);
printAddresses();
concurrently(PROCESSES, {
  prefixColors: ['auto'],
  killOthersOn: ['failure', 'success'],
}).result.catch(() => process.exit(1));
