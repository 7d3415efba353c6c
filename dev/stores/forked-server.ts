import { fork } from 'node:child_process';
import { once } from 'node:events';

export interface ForkedServerOptions {
  databaseUrl: string;
  packDirectory?: string;
  /** How many distinct purchases to sign with the certificate chain that the server trusts. */
  appleTransactionCount: number;
}

export interface ForkedServerInfo {
  url: string;
  appleTransactions: string[];
}

export interface ForkedServer extends ForkedServerInfo {
  stopServer: () => Promise<void>;
}

/**
 * Runs the real server with stand-in stores in its own process, apart from a load generator and
 * from the globals of Jest's phone presets. The working directory must be the repository's root.
 */
export async function forkServer(options: ForkedServerOptions): Promise<ForkedServer> {
  const child = fork('dev/stores/forked-server-main.ts', { execArgv: ['--import', 'tsx'] });
  const exit = once(child, 'exit');
  child.send(options);
  const info = await new Promise<ForkedServerInfo>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The server exited with code ${String(code)}`)));
  });
  return {
    ...info,
    async stopServer() {
      child.kill();
      await exit;
    },
  };
}
