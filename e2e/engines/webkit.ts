import { By, Key, WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import { startDisplay } from './display';

/** Navigates, and waits until the page that follows has been parsed. */
async function load(driver, navigate) {
  await driver.executeScript(() => void (document.left = true));
  await navigate();
  // A script that the navigation cuts short fails.
  const arrived = () =>
    driver.executeScript(() => !document.left && document.readyState !== 'loading').catch(() => false);
  await driver.wait(arrived, 60_000, 'The page did not load');
}

/** WebKitGTK, which is Safari's engine in another shell. Its driver speaks classic WebDriver, and it needs a display. */
export async function openWebKit({ viewport, env }) {
  const display = await startDisplay();
  const port = await findFreePort();
  const service = new DriverService('WebKitWebDriver', {
    loopback: true,
    port,
    args: [`--port=${port}`],
    env: { ...env, DISPLAY: display.name, GDK_BACKEND: 'x11', WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
  });
  const stop = () => service.kill().finally(display.stop);
  try {
    const executor = new Executor(new HttpClient(await service.start()));
    // Asked to wait for pages, the driver may wait for ever after a click, for a load that has already happened.
    const driver = WebDriver.createSession(executor, { pageLoadStrategy: 'none' });
    const [across, down] = await driver.executeScript(() => [
      outerWidth - innerWidth,
      outerHeight - innerHeight,
    ]);
    // The shell's toolbar keeps the window as wide as the largest phones.
    await driver
      .manage()
      .window()
      .setRect({ width: viewport.width + across, height: viewport.height + down });
    return {
      goto: (url) => load(driver, () => driver.get(url)),
      reload: () => load(driver, () => driver.navigate().refresh()),
      click: (xpath) => driver.findElement(By.xpath(xpath)).click(),
      type: (keys) => driver.actions().sendKeys(keys.replaceAll('\n', Key.RETURN)).perform(),
      evaluate: (work, argument) => driver.executeScript(work, argument),
      screenshot: async () => Buffer.from(await driver.takeScreenshot(), 'base64'),
      close: () => driver.quit().finally(stop),
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
