import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { getLocalDatabaseUrl } from './postgres';

// Containers, virtual machines and VPNs add interfaces that a phone cannot reach.
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vbox|vmnet|vmware|virtualbox|u?tun|tailscale|wg)/i;

export const SMTP_PORT = process.env.MAILDEV_SMTP_PORT ?? '1025';
export const MAILBOX_PORT = process.env.MAILDEV_WEB_PORT ?? '1080';

function findLanAddress(): string {
  const lanAddress = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal, address }) => family === 'IPv4' && !internal && !address.startsWith('169.254.'));
  return lanAddress?.address ?? '127.0.0.1';
}

/** Returns the Go server's variables: the environment's value where it has one, and otherwise a local default. */
export function createServerEnvironment(): Record<string, string> {
  const listenAddress = process.env.LISTEN_ADDRESS ?? ':8080';
  const listenUrl = new URL(`http://${listenAddress.replace(/^:/, '0.0.0.0:')}`);
  if (['0.0.0.0', '[::]'].includes(listenUrl.hostname)) listenUrl.hostname = findLanAddress();

  const defaults = {
    DATABASE_URL: getLocalDatabaseUrl('fleetline_development'),
    REDIS_URL: 'redis://127.0.0.1:6379',
    LISTEN_ADDRESS: listenAddress,
    PUBLIC_BASE_URL: listenUrl.origin,
    RESULTS_DIRECTORY: path.resolve('dev/.data/results'),
    // Allowing every recipient is safe only with the local mailbox.
    ...(process.env.SMTP_URL === undefined && {
      SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
      EMAIL_FROM: 'Fleetline <results@club.example>',
      EMAIL_ALLOWED_RECIPIENTS: '*',
    }),
  };
  return Object.fromEntries(Object.entries(defaults).map(([name, value]) => [name, process.env[name] ?? value]));
}
