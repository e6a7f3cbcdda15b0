import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from 'playwright-core';
import { onTestFinished, vi } from 'vitest';
import { startDevApi } from '../../dev/server/api';
import { runExpo } from '../../dev/server/expo';
import { createTestDatabase } from './database';

const FIRST_BUNDLE_MS = 300_000;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  probe.close();
  return port;
}

function chromiumPath() {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

export function launchChromium() {
  return chromium.launch({ executablePath: chromiumPath() });
}

/** What `npm run dev` starts, on free ports and a fresh database, with a browser to open it in. */
export async function startDevApp() {
  const browser = await launchChromium();
  const database = await createTestDatabase();
  const filesFolder = await mkdtemp(join(tmpdir(), 'clicker-files-'));
  const api = await startDevApi({
    databaseUrl: database.url,
    filesFolder,
    mailer: { send: async () => undefined },
    host: '127.0.0.1',
    port: 0,
  });
  const port = await freePort();
  const expo = runExpo(['start', '--port', String(port), '--host', 'localhost'], api.url, 'ignore');
  const appUrl = `http://localhost:${port}`;
  await vi.waitFor(() => fetch(`${appUrl}/status`), { timeout: FIRST_BUNDLE_MS, interval: 500 });

  return {
    /** Each has its own storage, as a separate phone would. */
    async openDevice() {
      const context = await browser.newContext({ viewport: { width: 390, height: 844 } });
      onTestFinished(() => context.close());
      const page = await context.newPage();
      // A screen that loads lazily is bundled when it is first opened.
      page.setDefaultTimeout(FIRST_BUNDLE_MS);
      await page.goto(appUrl);
      return deviceOn(page);
    },

    async stop() {
      await browser.close();
      expo.kill();
      await api.stop();
      await database.drop();
      await rm(filesFolder, { recursive: true });
    },
  };
}

function deviceOn(page) {
  // Screens lower in the stack stay in the page, hidden.
  const inSight = (locator) => locator.filter({ visible: true }).first();
  const tap = (name, role = 'button') => inSight(page.getByRole(role, { name })).click();
  const type = (label, text) => inSight(page.getByLabel(label)).fill(text);

  return {
    tap,
    type,
    text: (shown) => inSight(page.getByText(shown)).innerText(),
    spoken: (label) => inSight(page.getByLabel(label)).waitFor(),
    async drag(from, to) {
      await page.mouse.move(...from);
      await page.mouse.down();
      await page.mouse.move(...to, { steps: 10 });
      await page.mouse.up();
    },
    firstPathIn: (label) =>
      inSight(page.getByLabel(label)).locator('path').first().getAttribute('d'),
    killAndReopen: () => page.reload(),
    async signIn(login, password) {
      await type('Email or username', login);
      await type('Password', password);
      await tap('Sign in');
    },
  };
}
