/** Added to every port, so that two checkouts can run side by side. */
const PORT_OFFSET = Number(process.env.DEV_PORT_OFFSET ?? 0);

export const PORTS = {
  api: 8000 + PORT_OFFSET,
  smtp: 8025 + PORT_OFFSET,
  metro: 8081 + PORT_OFFSET,
  preview: 8082 + PORT_OFFSET,
};

export const API_URL = `http://127.0.0.1:${PORTS.api}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;

// The task queue is in the database, so workers that shared one would take each other's mail.
const DATABASE_NAME = PORT_OFFSET === 0 ? 'clearhop' : `clearhop_${PORT_OFFSET}`;
export const DATABASE_URL = process.env.DATABASE_URL || `postgresql:///${DATABASE_NAME}`;
