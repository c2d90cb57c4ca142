import { formatDate } from '@pfra/core/dates';
import { checkSize } from '@pfra/core/files/tables/source';
import type { Group } from '@pfra/core/groups/group';
import { dateOf, idOf, nameOf, type Parcel } from '@pfra/core/hand-over/entry';
import { MAX_RECEIVED_MEGABYTES, readReceived } from '@pfra/core/hand-over/read-received';
import FileDown from 'lucide-react-native/icons/file-down';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { pickFile } from '../../platform/files';
import type { PickedFile } from '../../platform/interfaces';
import { useApp, type App } from '../../state/app';
import { previewParcel, type ParcelPreview } from '../../state/groups/hand-over';
import { useGroup } from '../../state/groups/use-groups';
import { previewResult, type ResultPreview } from '../../state/tests/receive-result';
import { CodeScanner } from '../../ui/codes/code-scanner';
import { Button } from '../../ui/controls/button';
import { Loading } from '../../ui/controls/empty-state';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { useAction } from '../../ui/controls/use-action';
import { withGroup } from '../../ui/group/with-group';
import { Screen } from '../../ui/navigation/screen';
import { Invitation } from './invitation';
import { MergePreview } from './merge-preview';
import { OwnResult } from './own-result';

type Arrival = { parcel: Parcel; preview: ParcelPreview } | { result: ResultPreview };

async function arrivalOf(app: App, text: string, only?: Group): Promise<Arrival> {
  const received = await readReceived(text, app.today());
  if (received.kind === 'result') {
    if (only)
      throw new Error(
        'This is one member’s own result, not a group test. If it is yours, use Scan in History.',
      );
    return { result: await previewResult(app, received.test) };
  }
  const { parcel } = received;
  if (only && idOf(parcel.group) !== only.id)
    throw new Error(
      `This is another test: “${nameOf(parcel.group)}” of ${formatDate(dateOf(parcel.group), 'long')}. To keep it beside this one, use Receive in Group tests.`,
    );
  return { parcel, preview: await previewParcel(app, parcel) };
}

async function textOf(file: PickedFile): Promise<string> {
  checkSize(file.size, MAX_RECEIVED_MEGABYTES);
  return new TextDecoder().decode(await file.bytes());
}

/** With a group, it takes only that test. */
export function ReceiveScreen({ group }: { group?: Group }): ReactElement {
  const app = useApp();
  const [scanning, setScanning] = useState(false);
  const [arrival, setArrival] = useState<Arrival | null>(null);
  const open = useAction(async (source: string | PickedFile) => {
    setScanning(false);
    setArrival(await arrivalOf(app, typeof source === 'string' ? source : await textOf(source), group));
  });
  const choose = useAction(async () => {
    setScanning(false);
    const file = await pickFile();
    if (file) await open.run(file);
  });
  function scan(): void {
    open.clearError();
    choose.clearError();
    setScanning(true);
  }
  const cancel = (): void => setArrival(null);
  const error = choose.error ?? open.error;

  if (arrival)
    return 'result' in arrival ? (
      <OwnResult preview={arrival.result} onCancel={cancel} />
    ) : (
      <MergePreview {...arrival} onCancel={cancel} />
    );
  return (
    <Screen
      title="Receive"
      footer={
        <>
          <Button icon={FileDown} label="Choose a file" disabled={open.busy} onPress={choose.run} />
          {scanning ? (
            <Button label="Stop scanning" onPress={() => setScanning(false)} />
          ) : (
            <Button kind="primary" icon={ScanLine} label="Scan a code" disabled={open.busy} onPress={scan} />
          )}
        </>
      }
    >
      {error && <Notice kind="error" title="Nothing was changed" text={error} />}
      {open.busy ? (
        <Loading />
      ) : scanning ? (
        <Panel>
          <CodeScanner onText={open.run} />
        </Panel>
      ) : (
        <Invitation groupName={group?.name} />
      )}
    </Screen>
  );
}

export const TakeBackScreen = withGroup(useGroup, ReceiveScreen);
