import { readTyped } from '@pfra/core/entry/typed';
import { TRACK_LIMIT, trackOf, TRACKS } from '@pfra/core/training/laps';
import { PROGRAMME } from '@pfra/core/training/programme';
import { TIMER_DRAFT } from '@pfra/core/training/timer-draft';
import { useSingle } from '../storage/use-single';

export interface Track {
  metres: number;
  /** The text of an unusual length. Null on a usual track. */
  typed: string | null;
  choose(metres: number): void;
  /** The length changes only when the text reads as one. */
  type(text: string): void;
}

/** The member's track. Null until it has loaded. */
export function useTrack(): Track | null {
  const [programme, changeProgramme] = useSingle(PROGRAMME);
  const [draft, changeDraft] = useSingle(TIMER_DRAFT);
  if (!programme || !draft) return null;
  const metres = trackOf(programme.trackMetres);
  const usual = Object.values<number>(TRACKS).includes(metres);
  // Text that reads as another length is from before a change on another device.
  const current =
    draft.track !== undefined && (readTyped(TRACK_LIMIT, draft.track).value ?? metres) === metres;
  return {
    metres,
    typed: current ? (draft.track ?? null) : usual ? null : String(metres),
    choose(trackMetres) {
      changeProgramme({ trackMetres });
      changeDraft({ track: null });
    },
    type(track) {
      const { value } = readTyped(TRACK_LIMIT, track);
      if (value !== null) changeProgramme({ trackMetres: value });
      changeDraft({ track });
    },
  };
}
