import { fakeCamera } from './camera';

/** The file of the group at this address. */
export async function handOverFile(app, address) {
  await app.page.goto(`${address}/hand-over`);
  await app.id('code').waitFor();
  return app.download('Send as a file');
}

/** On Receive. */
export async function chooseFile(app, content) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Choose a file')]);
  await chooser.setFiles({
    name: 'received.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}

/** On Receive, reads the code that the other device shows. */
export async function scanFrom(app, other) {
  const camera = await fakeCamera(app.page);
  await app.press('Scan a code');
  await camera.film(other.page);
}
