// Starts the development server, Expo for a phone, and the browser preview.
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const SERVER_PORT = 8080;
const PREVIEW_PORT = 8082;

if (existsSync('.env')) process.loadEnvFile();

// A phone reaches this machine by its address on the local network.
const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
const phoneServerUrl = `http://${networkAddress ?? 'localhost'}:${SERVER_PORT}`;

console.log(
  `Browser preview: http://localhost:${PREVIEW_PORT}. Test logins: dev/README.md. Mail: server/data/mail.log`,
);

const { result } = concurrently(
  [
    { command: `go -C server run ./dev -listen=:${SERVER_PORT} -public-url=${phoneServerUrl}` },
    { command: 'expo start', env: { EXPO_PUBLIC_SERVER_URL: phoneServerUrl } },
    {
      command: `expo start dev --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_SERVER_URL: `http://localhost:${SERVER_PORT}` },
    },
  ],
  { raw: true, killOthersOn: ['failure', 'success'] },
);
result.catch(() => {
  process.exitCode = 1;
});
