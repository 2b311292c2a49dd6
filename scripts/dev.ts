// `npm run dev`. Metro serves the app, and the server restarts when its code changes. One proxy in
// front gives both the same address, and keeps Metro's socket open while the server restarts.
import { APP_PATHS } from '@bottle/protocol/wire';
import { createProxyServer } from 'http-proxy-3';
import { spawn } from 'node:child_process';
import { mkdirSync, readdirSync } from 'node:fs';
import { createServer, ServerResponse, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { freePort } from './postgres';
import { EXPO_SETTINGS, ROOT } from './shell';

const METRO_PATH = /\.(bundle|map)$|^\/(_expo|assets|hot|message|symbolicate|open-stack-frame)\b/;
const PUBLIC_FILES = ['favicon.ico', ...readdirSync(join(ROOT, 'frontend/public'))];

const port = Number(process.env.PORT ?? 8080);
const [metroPort, serverPort] = [await freePort(), await freePort()];

function targetOf({ url = '/' }: IncomingMessage): { target: string } {
  const [path = '/'] = url.split('?');
  const isForMetro =
    APP_PATHS.includes(path) ||
    METRO_PATH.test(path) ||
    PUBLIC_FILES.includes(path.split('/')[1] ?? '');
  return { target: `http://localhost:${isForMetro ? metroPort : serverPort}` };
}

const proxy = createProxyServer().on('error', (_error, _request, response) => {
  if (!(response instanceof ServerResponse) || response.headersSent) return response.destroy();
  // A browser that asked for a page tries again by itself, and so does the app.
  response.writeHead(503, { refresh: '1', 'content-type': 'application/json' });
  response.end(JSON.stringify({ error: { code: 'unavailable', message: 'Still starting.' } }));
});

function start(folder: string, program: string, words: string[], settings: object): void {
  const child = spawn(program, words, {
    cwd: join(ROOT, folder),
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  child.on('exit', (code) => process.exit(code ?? 1));
  process.on('exit', () => child.kill());
}

// The server warns when the web build's folder is missing, though here Metro serves the app.
mkdirSync(join(ROOT, 'frontend/dist'), { recursive: true });

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

// Only on this machine, since the server takes whatever comes through the proxy for a local call.
createServer((request, response) => proxy.web(request, response, targetOf(request)))
  .on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, targetOf(request)))
  .listen(port, '127.0.0.1', () => {
    start('frontend', 'expo', ['start', '--localhost', '--port', String(metroPort)], {
      ...EXPO_SETTINGS,
      // Or Expo would download a debugger for phones, and advertise itself on the local network.
      EXPO_UNSTABLE_HEADLESS: '1',
    });
    start(
      '.',
      'tsx',
      ['watch', '--clear-screen=false', '--include=backend/**/*.css', 'backend/cli.ts'],
      {
        HOST: 'localhost',
        PORT: String(serverPort),
        PUBLIC_URL: `http://localhost:${port}`,
      },
    );
  });
