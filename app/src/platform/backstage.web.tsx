import type { ReactNode } from 'react';

export function Backstage({ hidden, children }: { hidden: boolean; children: ReactNode }): ReactNode {
  return (
    <div className="stage" hidden={hidden}>
      {children}
    </div>
  );
}
