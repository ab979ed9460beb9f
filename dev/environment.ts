import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { API_URL, DATABASE_URL, PORTS, PREVIEW_URL } from '@/dev/addresses';

/** Where the SMTP sink keeps each recipient's latest message. */
export const MAIL_DIRECTORY = path.join(__dirname, '../output/mail');

/** This computer's address on the local network: on a phone, `localhost` is the phone. */
function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? '127.0.0.1';
}

const lanHost = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress();

export const SERVER_ENVIRONMENT = {
  JWT_SECRET_KEY: 'development-only-key-never-use-in-production',
  MAIL_SERVER: '127.0.0.1',
  MAIL_PORT: String(PORTS.smtp),
  CORS_ORIGINS: `${PREVIEW_URL},http://127.0.0.1:${PORTS.preview}`,
  PYTHONUNBUFFERED: '1',
  ...process.env,
  DATABASE_URL,
};

/** Lets Expo start without the internet: no account check, telemetry or DevTools download. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const METRO_ENVIRONMENT = {
  ...OFFLINE_EXPO_ENVIRONMENT,
  REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
  EXPO_PUBLIC_API_URL: `http://${lanHost}:${PORTS.api}`,
  ...process.env,
};

export const PREVIEW_ENVIRONMENT = { ...METRO_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL };
