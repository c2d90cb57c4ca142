import type { ComponentProps, ReactElement } from 'react';
import { SpokenAlert } from '../../platform/announcer';
import { Text } from './text';

/** Words that a screen reader says as they appear. */
export function AlertText({
  children,
  ...props
}: ComponentProps<typeof Text> & { children: string }): ReactElement {
  return (
    <Text role="alert" {...props}>
      {children}
      <SpokenAlert message={children} />
    </Text>
  );
}
