import type { ScoredMember } from '@pfra/core/groups/group';
import { fileNameOf } from '@pfra/core/groups/own-result';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useState, type ReactElement } from 'react';
import { sendFile } from '../../platform/files';
import { useApp } from '../../state/app';
import { ownResultFile } from '../../state/groups/reports';
import { CodeDisplay } from '../../ui/codes/code-display';
import { Button } from '../../ui/controls/button';
import { Loading } from '../../ui/controls/empty-state';
import { LAYOUT, Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { messageOf, useAction } from '../../ui/controls/use-action';
import type { GroupProps } from '../../ui/group/with-group';

export interface SlipProps extends GroupProps {
  memberId: string;
  member: ScoredMember;
}

/** The code and the file that put a member's test into their own History, or why there are none. */
export function ResultCode({ group, memberId, member }: SlipProps): ReactElement {
  const app = useApp();
  const [file, setFile] = useState<{ content: string } | { refusal: string } | null>(null);
  // Reads end in the order in which they began, so the last change to `member` has the last word.
  useEffect(() => {
    void ownResultFile(app, group.id, memberId).then(
      (content) => setFile({ content }),
      (error: unknown) => setFile({ refusal: messageOf(error) }),
    );
  }, [app, group.id, memberId, member]);
  const send = useAction((content: string) =>
    sendFile({ name: fileNameOf(member, 'result', 'json'), mimeType: 'application/json', content }),
  );

  if (file === null) return <Loading />;
  if ('refusal' in file)
    return <Notice kind="warning" title={`No code for ${member.name} yet`} text={file.refusal} />;
  return (
    <Panel>
      <CodeDisplay text={file.content} label={`QR code with the result of ${member.name}`} />
      <Text variant="small" style={LAYOUT.centred}>
        On their own phone, they open History and tap Scan. They get this test and nobody else’s.
      </Text>
      <Button icon={FileUp} label="Send as a file" busy={send.busy} onPress={() => send.run(file.content)} />
      {send.error && <Notice kind="error" title="Not sent" text={send.error} />}
    </Panel>
  );
}
