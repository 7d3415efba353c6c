import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import { formatErrorMessage } from '@camera-place-labeler/contracts/error-message';
import { InvalidArgumentError, program } from 'commander';

import { createDataHost } from '../data-host/data-host';
import { prepareHostedData } from '../data-host/prepare-hosted-data';
import { startDevelopmentServer } from '../stores/development-server';

const DEV_PROJECT_DIRECTORY = path.dirname(__dirname);
const CACHE_DIRECTORY = path.resolve(DEV_PROJECT_DIRECTORY, '../.cache/development');

// These keep Expo CLI from using the internet.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

interface DevelopmentOptions {
  dataDirectory?: string;
  port: number;
  localhost?: boolean;
}

function parsePort(text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > 65_533) {
    throw new InvalidArgumentError('Expected an integer from 1 to 65533.');
  }
  return port;
}

async function assertPortsFree(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error: unknown) => {
      throw new Error(`Port ${port} is unavailable, so choose another --port`, { cause: error });
    });
    await once(server.close(), 'close');
  }
}

async function startDevelopment(options: DevelopmentOptions): Promise<void> {
  const { port, localhost } = options;
  const host = localhost ? '127.0.0.1' : '0.0.0.0';
  const dataHostPort = port + 1;
  const backendPort = port + 2;
  const databaseUrl = process.env.DATABASE_URL;
  // First, because the build would delete the packs that another process on `port` is serving.
  await assertPortsFree(
    host,
    databaseUrl ? [port, dataHostPort, backendPort] : [port, dataHostPort],
  );

  console.log('Building packs...');
  const hostedData = await prepareHostedData({
    dataDirectory: options.dataDirectory,
    outputDirectory: path.join(CACHE_DIRECTORY, String(port)),
  });
  await once(createServer(createDataHost(hostedData)).listen(dataHostPort, host), 'listening');

  const backend = databaseUrl
    ? await startDevelopmentServer({ ...hostedData, databaseUrl, host, port: backendPort })
    : null;

  console.log(`
Preview    http://localhost:${port}
           Arrow keys turn the phone. Move it with ?latitude=32.824&longitude=35.4997&heading=90
Phone      Open the development build on this network, and scan the QR code or enter Metro's URL.
Data host  Port ${dataHostPort}, with ${options.dataDirectory ?? 'the Galilee sample on synthetic terrain'}
Purchases  ${backend ? `Backend on port ${backend.port}, with stand-in stores` : 'Simulated. Set DATABASE_URL to buy through the backend.'}
`);

  const expoArguments = ['start', DEV_PROJECT_DIRECTORY, '--dev-client', '--port', String(port)];
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments, localhost ? '--localhost' : '--lan'],
    {
      stdio: 'inherit',
      env: {
        ...EXPO_ENVIRONMENT,
        ...process.env,
        EXPO_PUBLIC_DATA_HOST_PORT: String(dataHostPort),
        EXPO_PUBLIC_DATA_SET: options.dataDirectory === undefined ? 'sample' : 'real',
        EXPO_PUBLIC_BACKEND_PORT: backend ? String(backend.port) : '',
      },
    },
  );
  process.on('SIGTERM', () => metro.kill());
  metro.on('exit', (exitCode) => process.exit(exitCode));
}

program
  .name('npm run dev --')
  .description('Starts the data host and Metro, and the backend when DATABASE_URL is set.')
  .option('--data-directory <directory>', 'serve these source files instead of the sample')
  .option(
    '--port <port>',
    "Metro's port; the data host and the backend take the next two",
    parsePort,
    8081,
  )
  .option('--localhost', 'do not serve other devices on the network')
  .action(startDevelopment)
  .parseAsync()
  .catch((error: unknown) => program.error(`error: ${formatErrorMessage(error)}`));
