/** Gives a page a fake camera, until its next load. `asked` counts the requests for it, and `on` the streams that are open. */
export async function fakeCamera(page) {
  await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1280, height: 720 });
    const context = canvas.getContext('2d');
    const streams = [];
    navigator.mediaDevices.getUserMedia = async () => streams[streams.push(canvas.captureStream()) - 1];
    /** Larger than drawn, and a little askew. */
    async function show(png) {
      const picture = await createImageBitmap(new Blob([Uint8Array.from(atob(png), (c) => c.charCodeAt(0))]));
      context.reset();
      context.fillStyle = '#777';
      context.fillRect(0, 0, 1280, 720);
      context.translate(640, 360);
      context.rotate(0.05);
      context.drawImage(picture, -300, -300, 600, 600);
    }
    window.camera = { streams, show };
  });
  const on = () => page.evaluate(() => window.camera.streams.filter(({ active }) => active).length);
  return {
    on,
    asked: () => page.evaluate(() => window.camera.streams.length),
    /** Points it at the code on another page, for as long as the app keeps it on. */
    async film(other) {
      await page.waitForFunction(() => window.camera.streams.some(({ active }) => active));
      while (await on()) {
        const png = await other.getByTestId('code').filter({ visible: true }).screenshot();
        await page.evaluate((picture) => window.camera.show(picture), png.toString('base64'));
      }
    },
  };
}
