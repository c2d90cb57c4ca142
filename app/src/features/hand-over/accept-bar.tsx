import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import type { Action } from '../../ui/controls/use-action';

interface AcceptBarProps {
  label: string;
  accept: Action<[]>;
  disabled?: boolean;
  onCancel(): void;
}

export function AcceptBar({ label, accept, disabled, onCancel }: AcceptBarProps): ReactElement {
  return (
    <>
      {accept.error && <Notice kind="error" title="Nothing was changed" text={accept.error} />}
      <Row wrap>
        <Button label="Cancel" disabled={accept.busy} onPress={onCancel} />
        <Button
          kind="primary"
          label={label}
          disabled={disabled}
          busy={accept.busy}
          style={LAYOUT.grow}
          onPress={accept.run}
        />
      </Row>
    </>
  );
}
