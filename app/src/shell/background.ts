import type { App } from '../state/app';
import { importLegacyOnce } from '../state/legacy-import';
import { startBilling } from '../state/start-billing';
import { startSync } from '../state/start-sync';
import { TESTS } from '../state/test-rows';

/** The work that has no screen. It starts once Calculate is usable. */
export function startBackground(app: App): void {
  void app.device.load(TESTS);
  void importLegacyOnce(app);
  startBilling(app);
  startSync(app);
}
