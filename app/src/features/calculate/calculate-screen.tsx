import { useDeferredValue, type ReactElement } from 'react';
import { useDraftMode, useDraftStarts } from '../../state/draft/draft';
import { Columns } from '../../ui/controls/layout';
import { Screen } from '../../ui/navigation/screen';
import { FormProvider } from './form-context';
import { LiveBoard } from './live-board';
import { LiveBody, LiveEvent, LiveMember, LiveSource, LiveSubmit } from './live-panels';
import { Tools } from './tools';

const TITLES = { own: 'PFRA', guest: 'Someone else', correction: 'Correct a saved test' };

/** Below the fold on a phone, so it is drawn just after the first frame. */
function LowerPanels(): ReactElement | false {
  return (
    useDeferredValue(true, false) && (
      <>
        <LiveEvent component="core" />
        <LiveEvent component="cardio" />
        <LiveSubmit />
      </>
    )
  );
}

export function CalculateScreen(): ReactElement {
  const mode = useDraftMode();
  return (
    <FormProvider>
      <Screen
        wide
        restart={useDraftStarts()}
        title={TITLES[mode]}
        actions={<Tools mode={mode} />}
        board={<LiveBoard />}
      >
        <LiveSource />
        <Columns>
          <>
            <LiveMember />
            <LiveBody />
          </>
          <>
            <LiveEvent component="strength" />
            <LowerPanels />
          </>
        </Columns>
      </Screen>
    </FormProvider>
  );
}
