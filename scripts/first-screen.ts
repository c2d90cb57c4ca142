import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { build } from 'esbuild';
import { policyOf } from '../server/src/http/content-policy';
import { ROOT, run } from './run';

const DRAWER = `${ROOT}.cache/first-screen`;

interface Drawing {
  html: string;
  sheet: { id: string; textContent: string };
}

/** Puts Calculate, its styles and web/early.ts into the built page, so that it takes keys after one request. */
export async function drawFirstScreen(output: string): Promise<void> {
  run(`npx vite build --logLevel warn --ssr web/draw.ts --outDir "${DRAWER}" --emptyOutDir`, 'app', {
    NODE_ENV: 'production',
  });
  const { draw } = (await import(pathToFileURL(`${DRAWER}/draw.mjs`).href)) as { draw(): Drawing };
  const { html, sheet } = draw();
  let page = await readFile(`${output}/index.html`, 'utf8');
  /** Takes a tag out of the page, and returns the address in it. */
  function take(tag: RegExp): string {
    const [whole, address] = tag.exec(page) ?? [];
    if (!whole || !address) throw new Error(`The built page has no ${tag}`);
    page = page.replace(whole, '');
    return address;
  }
  const code = take(/<script type="module"[^>]* src="([^"]+)"><\/script>/);
  const styles = output + take(/<link rel="stylesheet"[^>]* href="([^"]+)">/);
  const assets = await readdir(`${output}/assets`);
  const screens = assets.filter((name) => name.startsWith('screens-')).map((name) => `/assets/${name}`);
  const early = await build({
    entryPoints: [`${ROOT}app/web/early.ts`],
    define: { CODE: JSON.stringify([code, ...screens]) },
    bundle: true,
    minify: true,
    write: false,
  });
  const head = [
    `<script>${early.outputFiles[0]?.text.trim()}</script>`,
    `<style>${await readFile(styles, 'utf8')}</style>`,
    `<style id="${sheet.id}">${sheet.textContent}</style>`,
  ].join('');
  await rm(styles);
  // Static hosts send no policy header, so the page carries its own.
  const policy = Object.entries(policyOf(head))
    .map((rule) => rule.flat().join(' '))
    .join('; ');
  page = page
    .replace('<title>', () => `<meta http-equiv="Content-Security-Policy" content="${policy}"><title>`)
    .replace('</head>', () => `${head}</head>`)
    .replace('<div id="root">', (root) => root + html);
  await writeFile(`${output}/index.html`, page);
}
