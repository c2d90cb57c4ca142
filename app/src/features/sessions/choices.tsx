import { LEVELS, RUNNING, RUNNING_NAMES, type Level, type Running } from '@pfra/core/training/programme';
import { levelName } from '@pfra/core/training/sessions/circuits';
import type { ReactElement } from 'react';
import { Checkbox, Segmented } from '../../ui/controls/choices';

interface ChoicesProps {
  level: Level;
  running: Running | null;
  onChange(patch: { level?: Level; running?: Running; medical?: boolean }): void;
}

export function Choices({ level, running, onChange }: ChoicesProps): ReactElement {
  return (
    <>
      <Segmented
        label="Level"
        options={LEVELS.map((value) => ({ value, label: levelName(value) }))}
        value={level}
        onChange={(value) => onChange({ level: value })}
      />
      <Segmented
        label="Running"
        options={RUNNING.map((value) => ({ value, label: RUNNING_NAMES[value] }))}
        value={running}
        onChange={(value) => onChange({ running: value })}
      />
      <Checkbox
        label="I am on a medical profile"
        checked={false}
        onChange={(medical) => onChange({ medical })}
      />
    </>
  );
}
