import { launch } from 'puppeteer-core';
import { findFirefox } from '../../scripts/tools';

/** Puppeteer's profile turns off updates, telemetry and safe browsing. These stop the rest of Firefox's calls home. */
const QUIET = {
  'network.captive-portal-service.enabled': false,
  'dom.push.connection.enabled': false,
  'app.normandy.enabled': false,
  'toolkit.telemetry.enabled': false,
  // With no proxy and no names, whatever a later version adds cannot leave either.
  'network.proxy.type': 0,
  'network.dns.disabled': true,
  'network.trr.mode': 5,
};

/** The system's own Firefox, through WebDriver BiDi. Playwright can drive only a newer one, or its own build. */
export async function openFirefox({ viewport, env }) {
  const browser = await launch({
    browser: 'firefox',
    defaultViewport: viewport,
    timeout: 120_000,
    executablePath: findFirefox(),
    extraPrefsFirefox: QUIET,
    env,
  });
  const page = await browser.newPage();
  return {
    goto: (url) => page.goto(url, { waitUntil: 'domcontentloaded' }),
    reload: () => page.reload({ waitUntil: 'domcontentloaded' }),
    click: (xpath) => page.locator(`xpath/${xpath}`).click(),
    type: (keys) => page.keyboard.type(keys),
    evaluate: (work, argument) => page.evaluate(work, argument),
    screenshot: async () => Buffer.from(await page.screenshot()),
    close: () => browser.close(),
  };
}
