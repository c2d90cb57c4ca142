import type { ComponentScore } from '@pfra/core/scoring/types';
import { PFRA_HOLD } from '@pfra/core/standards/notices';
import type { Standards } from '@pfra/core/standards/types';
import { COMPONENT_NAMES, type Component } from '@pfra/core/terms';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Checkbox } from '../../ui/controls/choices';
import { Panel } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import { useControls } from './controls';
import type { Guidance } from './guidance';

export interface ScoredProps extends Guidance, ComponentScore {
  edition: Standards;
  exempt: boolean;
}

interface MarksProps {
  component: Component;
  exempt: boolean;
  /** Absent where there is nothing to finish. */
  stopped?: boolean;
}

const Marks = memo(function Marks({ component, exempt, stopped }: MarksProps): ReactElement {
  const { mark } = useControls();
  const name = COMPONENT_NAMES[component];
  return (
    <>
      {!exempt && stopped !== undefined && (
        <Checkbox
          label="Did not finish"
          name={`Did not finish: ${name}`}
          testID={`${component}-dnf`}
          checked={stopped}
          onChange={(on) => mark('didNotFinish', component, on)}
        />
      )}
      <Checkbox
        label="Exempt"
        name={`Exempt: ${name}`}
        testID={`${component}-exempt`}
        checked={exempt}
        onChange={(on) => mark('exempt', component, on)}
      />
    </>
  );
});

export function ComponentPanel({ children, ...marks }: MarksProps & { children: ReactNode }): ReactElement {
  return (
    <Panel
      title={COMPONENT_NAMES[marks.component]}
      testID={`${marks.component}-panel`}
      actions={<Marks {...marks} />}
    >
      {marks.exempt ? (
        <Text variant="small" tone="muted">
          Left out of the composite. {PFRA_HOLD}
        </Text>
      ) : (
        children
      )}
    </Panel>
  );
}
