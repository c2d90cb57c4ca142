import type { ReactElement } from 'react';

export function Announcer({ message }: { message: string }): ReactElement {
  return (
    <div role="status" className="spoken">
      {message}
    </div>
  );
}

export const SpokenAlert: (props: { message: string }) => null = () => null;
