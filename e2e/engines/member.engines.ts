import { expect } from '@playwright/test';
import { test } from './fixtures';

async function save(app, changes, score) {
  await app.enter(changes);
  await app.shown('composite').toBe(score);
  await app.tap('score');
  await app.shown('result-composite').toBe(score);
  await app.press('Save');
  await app.screen().toContain('Saved test');
  await app.press('Back');
}

/** Runs in the page. The first chart's line, if it is stroked and within the chart. */
function line() {
  const chart = document.querySelector('[data-testid=chart]');
  const path = chart?.querySelector('path');
  if (!path?.checkVisibility() || getComputedStyle(path).stroke === 'none') return null;
  const [drawn, frame] = [path.getBoundingClientRect(), chart.getBoundingClientRect()];
  const [first, last] = [0, path.getTotalLength()].map((length) => path.getPointAtLength(length));
  return {
    corners: path.getAttribute('d').split('L').length,
    rises: last.y < first.y,
    spansChart: drawn.width > frame.width / 3 && drawn.left >= frame.left && drawn.right <= frame.right,
  };
}

async function seeProgress(app, corners) {
  await app.tab('Progress');
  await app.expect(line).toEqual({ corners, rises: true, spansChart: true });
}

test('a member scores, saves, reloads, sees a chart and starts offline', async ({ app, server }) => {
  await app.goto(server.url);
  await save(app, { 'cardio-value': '1630' }, '82.5');
  await app.enter();
  await app.shown('composite').toBe('85.5');
  await app.reload();
  await app.shown('composite').toBe('85.5');
  await app.tab('History');
  await app.shown('history-row').toContain('82.5');

  await app.tab('Calculate');
  await save(app, {}, '85.5');
  await app.tab('Progress');
  await app.press('Buy monthly');
  await seeProgress(app, 2);

  await app.expect(() => navigator.serviceWorker.controller?.state).toBe('activated');
  await server.stop();
  await expect(fetch(server.url)).rejects.toThrow();
  await app.goto('about:blank');
  await app.goto(server.url);
  await save(app, { 'cardio-value': '1430' }, '89.5');
  await app.reload();
  await app.tab('History');
  await app.screen().toMatch(/89\.5.*85\.5.*82\.5/s);
  await seeProgress(app, 3);
});
