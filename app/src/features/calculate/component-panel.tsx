import type { ComponentScore } from '@pfra/core/scoring/types';
import { PFRA_HOLD } from '@pfra/core/standards/notices';
import { COMPONENT_NAMES, type Component } from '@pfra/core/terms';
import type { ReactElement, ReactNode } from 'react';
import { Checkbox } from '../../ui/choices';
import { Panel } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useControls } from './controls';
import type { Guidance } from './guidance';

export interface ScoredProps extends Guidance, ComponentScore {
  exempt: boolean;
}

interface ComponentPanelProps {
  component: Component;
  exempt: boolean;
  /** Another checkbox beside Exempt. */
  action?: ReactNode;
  children: ReactNode;
}

export function ComponentPanel({ component, exempt, action, children }: ComponentPanelProps): ReactElement {
  const { mark } = useControls();
  const name = COMPONENT_NAMES[component];
  return (
    <Panel
      title={name}
      testID={`${component}-panel`}
      actions={
        <>
          {!exempt && action}
          <Checkbox
            label="Exempt"
            name={`Exempt: ${name}`}
            testID={`${component}-exempt`}
            checked={exempt}
            onChange={(on) => mark('exempt', component, on)}
          />
        </>
      }
    >
      {exempt ? (
        <Text variant="small" tone="muted">
          Left out of the composite. {PFRA_HOLD}
        </Text>
      ) : (
        children
      )}
    </Panel>
  );
}
