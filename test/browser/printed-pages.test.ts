import { certificatePage } from '@clicker/phone/src/features/certificates/certificate-page';
import { i18n } from '@clicker/phone/src/i18n/i18n';
import { afterAll, expect, test } from 'vitest';
import { launchChromium } from '../support/browser';
import { aCertificate } from '../support/practice';

const browser = await launchChromium();
afterAll(() => browser.close());

async function renderedName(name) {
  const page = await browser.newPage();
  await page.setContent(certificatePage(aCertificate({ id: crypto.randomUUID() }), name, i18n.t));
  return page.locator('.name').evaluate((line) => {
    const range = line.ownerDocument.createRange();
    range.selectNodeContents(line);
    return { text: line.textContent, width: range.getBoundingClientRect().width };
  });
}

/** A zero-width non-joiner after each virama keeps the letters from forming conjuncts. */
const unjoined = (name) => name.replace(/[\u094D\u0CCD]/g, '$&\u200C');

test.each(['क्षितिज', 'ಲಕ್ಷ್ಮಿ'])('the letters of %s join on a certificate', async (name) => {
  const apart = await renderedName(unjoined(name));

  expect((await renderedName(name)).width).toBeLessThan(apart.width * 0.9);
});

test('a name on a certificate stays text', async () => {
  expect((await renderedName('<b>A & B')).text).toBe('<b>A & B');
});
