@font-face {
  font-family: 'Chivo Mono';
  font-display: swap;
  src: url('@fontsource/chivo-mono/files/chivo-mono-latin-600-normal.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  /* Each name that a device lacks is a look-up before the first frame. */
  font-family: -apple-system, sans-serif;
  overflow: hidden;
  overscroll-behavior: none;
}

#root,
.tabs,
.stage {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

/* React Native's defaults, for the plain elements of plain-view.tsx and plain-text.tsx. Any style outranks them. */
:where(.view, .text) {
  box-sizing: border-box;
  border: 0 solid;
}

:where(.view) {
  position: relative;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.one-layer .view) {
  position: static;
}

:where(.text) {
  font-size: 14px;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(.control) {
  margin: 0;
  padding: 0;
  appearance: none;
  background: none;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
}

.control:active {
  opacity: 0.6;
}

.stages {
  position: relative;
  z-index: 0;
  flex: 1;
}

.stage {
  position: absolute;
  inset: 0;
  contain: strict;
}

/* Out of sight and out of the tab order, with its layout kept for a quick return. */
.stage[aria-hidden='true'] {
  z-index: -1;
  content-visibility: hidden;
}

/* This is inherited, so each change of it restyles a whole screen. */
@supports not (content-visibility: hidden) {
  .stage[aria-hidden='true'] {
    visibility: hidden;
  }
}

/* Firefox never lays out what was added to a screen while its content-visibility was hidden. */
@supports (-moz-appearance: none) {
  .stage[aria-hidden='true'] {
    content-visibility: visible;
    visibility: hidden;
  }
}

/* The page arrives with Calculate drawn for a new member on a phone. early.ts and drawn-form.ts set these classes. */
.undrawn #root > * {
  display: none;
}

.opening .from-store,
.visited .on-first-visit {
  visibility: hidden;
}

.drawn.scoring .from-scorer {
  visibility: visible;
}

.drawn input:focus,
[data-tapped] {
  border-radius: 5px;
  box-shadow: inset 0 0 0 2px var(--accent);
}

/* The screens' code draws the red outline, once it has come. */
.drawn input[data-invalid] {
  border-radius: 5px;
  box-shadow: inset 0 0 0 2px var(--bad);
}

#unloaded {
  position: fixed;
  inset: auto 0 0;
  display: none;
  margin: 0;
  padding: 16px;
  background: var(--badSoft);
  color: var(--text);
}

.unloaded #unloaded {
  display: block;
}

/* Icons and the numerals' font would take a quarter of the first frame, so they follow it. */
.first-frame #root [data-slot] {
  font-family: inherit;
}

/* Each size of type is a font to load. These hold only a dash or nothing yet, and their lines keep their height. */
.first-frame #root :is(input, [data-slot='composite'], [data-slot$='-points'], [data-slot$='-reading']) {
  font-size: 0.875rem;
  -webkit-text-fill-color: transparent;
}

.first-frame svg {
  content-visibility: hidden;
}

svg {
  flex: none;
}

/* A clip for each icon would make every frame slower. */
.lucide {
  overflow: visible;
}

/* Room for the hint or error under a field that focus scrolls into view. */
input {
  scroll-margin: 56px 0 120px;
}

.date {
  flex: 1;
  align-self: stretch;
  width: 100%;
  min-width: 0;
  padding: 0 8px 0 12px;
  border: 0;
  border-radius: 6px;
  background: none;
  font: inherit;
}

/* Left to itself, an empty date shows today's in Safari on a Mac, and nothing on an iPhone. */
.date.empty:not(:focus) {
  -webkit-text-fill-color: transparent;
}

.no-date {
  position: absolute;
  left: 12px;
  color: var(--muted);
  pointer-events: none;
}

.date:focus + .no-date {
  display: none;
}

/* For screen readers alone. */
.spoken {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
