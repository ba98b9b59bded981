import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs `npm run dev` on a free port, and resolves with the preview address that it prints. */
export async function startDevServer() {
  const port = await findFreePort();
  const child = spawn('npm', ['run', 'dev', '--', '--port', String(port)], {
    // The server gets its own process group, so that stopping it also stops Metro's workers.
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  function stopServer() {
    if (child.exitCode === null) process.kill(-child.pid);
  }
  process.once('SIGINT', stopServer);

  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (output) => {
      const match = /http:\/\/localhost:\d+/.exec(output);
      if (match) resolve(match[0]);
    });
    child.once('exit', (exitCode) => reject(new Error(`npm run dev exited with code ${exitCode}`)));
  });
  return { url, stopServer };
}
