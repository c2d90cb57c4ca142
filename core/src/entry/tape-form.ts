import type { TestForm } from './test-form';
import { readTyped } from './typed';
import { bodyFatByTape, TAPE_LIMITS, type TapeResult, type TapeSite } from '../scoring/body-fat';
import { limitError, LIMITS } from '../scoring/limits';
import type { TestInput } from '../scoring/types';

export const readSite = (tape: TestForm['tape'], site: TapeSite): number | null =>
  readTyped(TAPE_LIMITS[site], tape[site] ?? '').value;

/** What the typed measurements give. `percent` is null until they give a figure that the scorer accepts. */
export function readTape(
  tape: TestForm['tape'],
  { sex, heightIn, edition }: TestInput,
): { result: TapeResult | null; percent: number | null } {
  const result =
    sex === null || heightIn === null
      ? null
      : bodyFatByTape(sex, heightIn, (site) => readSite(tape, site), edition);
  const plausible = result && limitError(LIMITS.bodyFat, result.percent) === null;
  return { result, percent: plausible ? result.percent : null };
}
