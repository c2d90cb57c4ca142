import type { TapGuard } from './interfaces';

/** Covers the place of a tap for a moment, so that the next one reaches no control, link or field. */
export function createTapGuard(reach: number, forMs: number): TapGuard {
  return (event) => {
    const { detail, clientX, clientY } = (event?.nativeEvent ?? {}) as Partial<MouseEvent>;
    // A key or a screen reader presses with no clicks counted, and in no place.
    if (!detail || clientX === undefined || clientY === undefined) return true;
    const shield = document.body.appendChild(document.createElement('div'));
    shield.style.cssText = `position:fixed;z-index:10000;touch-action:manipulation;left:${clientX - reach}px;top:${clientY - reach}px;padding:${reach}px`;
    shield.onmousedown = (second) => second.preventDefault();
    // A timer that the browser runs late, or not at all in a hidden tab, would leave it there.
    shield.animate(null, forMs).onfinish = () => shield.remove();
    return true;
  };
}
