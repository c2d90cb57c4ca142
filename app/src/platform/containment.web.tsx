import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classed } from './dom-attributes';
import type { ContainedProps } from './interfaces';

export const CONTAINED = { contain: 'strict' };
export const ONE_LAYER = classed('one-layer');

/** Layout stops at a box of a given size. This one is given its content's height again, before any frame in which that changes. */
function pin(box: HTMLDivElement): () => void {
  const observer = new ResizeObserver(([content]) => {
    const height = content?.borderBoxSize[0]?.blockSize;
    box.style.cssText = height ? `contain:size layout;height:${height}px` : '';
  });
  observer.observe(box.firstElementChild as Element);
  return () => observer.disconnect();
}

export function Contained(props: ContainedProps): ReactElement {
  // Layout does not stop at a flex item, so the box stands inside a plain block.
  return (
    <div>
      <div ref={pin}>
        <View {...props} />
      </div>
    </div>
  );
}
