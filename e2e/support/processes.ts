import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export type StopProcess = () => Promise<void>;

/** Returns `portCount` distinct loopback ports that are free now. */
export async function findFreePorts(portCount: number): Promise<number[]> {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Resolves once the process prints `readyPattern`. Rejects with its output if it exits first. */
export function startProcess(
  [command, ...commandArguments]: string[],
  readyPattern: RegExp,
  environment: Record<string, string> = {},
): Promise<StopProcess> {
  const child = spawn(command, commandArguments, { env: { ...process.env, ...environment } });
  const closed = new Promise((resolve) => child.on('close', resolve));
  const stopProcess: StopProcess = async () => {
    child.kill();
    await closed;
  };
  return new Promise((resolve, reject) => {
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        if (readyPattern.test(output)) resolve(stopProcess);
      });
    }
    child.on('error', reject);
    child.on('close', (exitCode) => reject(new Error(`${command} exited with code ${exitCode}:\n${output}`)));
  });
}
