import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { chromium } from 'playwright-core';
import which from 'which';

// Below the ephemeral range, and apart from a running `npm run dev`.
const PORT = 18_081;
const PREVIEW_URL = `http://localhost:${PORT}`;
const BUNDLING_TIMEOUT_MS = 600_000;
const SCRIPT_PATH = 'dev/commands/start-development.ts';
const NODE_ARGUMENTS = ['--import', 'tsx', SCRIPT_PATH, '--localhost', '--port', `${PORT}`];

let developmentProcess;
let browser;

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) {
    throw new Error('Missing prerequisite: put Chromium on PATH, or set CHROMIUM_PATH');
  }
  return executablePath;
}

/** Runs the script behind `npm run dev`, and resolves once Metro listens. */
function startDevelopment() {
  developmentProcess = spawn(process.execPath, NODE_ARGUMENTS, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'development',
      JEST_WORKER_ID: undefined,
      DATABASE_URL: '',
      CI: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  return new Promise((resolve, reject) => {
    createInterface(developmentProcess.stdout).on('line', (line) => {
      if (line.includes('Waiting on')) {
        resolve();
      }
    });
    developmentProcess.on('exit', (code) =>
      reject(new Error(`npm run dev exited with code ${code}`)),
    );
  });
}

async function openLiveView(query) {
  const context = await browser.newContext({ viewport: { width: 390, height: 844 }, locale: 'en' });
  context.setDefaultTimeout(90_000);
  const page = await context.newPage();
  await page.goto(`${PREVIEW_URL}/?${query}`, { timeout: BUNDLING_TIMEOUT_MS });
  await page.getByRole('button', { name: 'I understand' }).click({ timeout: BUNDLING_TIMEOUT_MS });
  await page.getByTestId('language-screen').getByRole('button', { name: 'Continue' }).click();
  await page.getByTestId('permissions-screen').getByRole('button', { name: 'Continue' }).click();
  await page.getByTestId('live-view-screen').waitFor();
  return page;
}

function readLabelText(page, placeName) {
  return page.getByRole('button', { name: `${placeName},` }).innerText();
}

jest.setTimeout(BUNDLING_TIMEOUT_MS);

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] });
  await startDevelopment();
});

afterEach(() => Promise.all((browser?.contexts() ?? []).map((context) => context.close())));

afterAll(async () => {
  await browser?.close();
  if (developmentProcess?.kill()) {
    await once(developmentProcess, 'exit');
  }
});

test('a first run leads from the warning to labels', async () => {
  const page = await openLiveView('');

  // Mount Meron is 0.3105° north of Mount Tabor: 34.6 km.
  expect(await readLabelText(page, 'Mount Meron')).toContain('35 km');
  expect(await page.pageErrors()).toEqual([]);
});

test('URL parameters set the position and the heading', async () => {
  const page = await openLiveView('latitude=32.617&longitude=35.359&heading=20');

  // Mount Tabor is 7.78 km north and 2.90 km east of Givat HaMoreh.
  expect(await readLabelText(page, 'Mount Tabor')).toContain('8.3 km');
});

test('the arrow keys turn the simulated phone', async () => {
  const page = await openLiveView('latitude=32.617&longitude=35.359&heading=330');

  for (let pressCount = 0; pressCount < 5; pressCount++) {
    await page.keyboard.press('Shift+ArrowRight');
  }

  expect(await readLabelText(page, 'Mount Tabor')).toContain('8.3 km');
});

test('an invalid URL parameter is named on the page', async () => {
  const page = await browser.newPage();
  page.setDefaultTimeout(BUNDLING_TIMEOUT_MS);

  await page.goto(`${PREVIEW_URL}/?latitude=north`);

  expect(await page.getByRole('alert').innerText()).toMatch(/"north".*latitude/s);
});

test('a second tab reports that the preview is already open', async () => {
  const firstPage = await openLiveView('');
  const secondPage = await firstPage.context().newPage();

  await secondPage.goto(PREVIEW_URL);

  expect(await secondPage.getByRole('alert').innerText()).toContain('open in another tab');
});

test('a second process on the same port exits with an error that names the port', () => {
  const { status, stderr } = spawnSync(process.execPath, NODE_ARGUMENTS, { encoding: 'utf8' });

  expect(status).toBe(1);
  expect(stderr).toContain(`Port ${PORT} is unavailable`);
});
