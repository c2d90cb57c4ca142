import { expect } from '@playwright/test';
import { TYPED_TEST } from '../support/typed-test';

/** Screens that are out of view do not count. */
const IN_VIEW = 'not(ancestor::*[@aria-hidden="true"])';
const byId = (id) => `//*[@data-testid="${id}"][${IN_VIEW}]`;
const byName = (name) =>
  `//button[starts-with(normalize-space(), "${name}") or starts-with(@aria-label, "${name}")][${IN_VIEW}]`;

/** Runs in the page. */
function shownAt(xpath) {
  const element = document.evaluate(
    xpath,
    document,
    null,
    XPathResult.FIRST_ORDERED_NODE_TYPE,
  ).singleNodeValue;
  if (!element?.checkVisibility({ visibilityProperty: true })) return null;
  return element.matches('input') ? element.value : element.innerText;
}

/** What a person does and sees, through the few commands that both engines' drivers have. */
export function drive(engine) {
  const click = (xpath) => expect(() => engine.click(xpath)).toPass({ timeout: 60_000 });
  const app = {
    ...engine,
    tap: (id) => click(byId(id)),
    press: (name) => click(byName(name)),
    tab: (name) => click(`${byName(name)}[@role="tab"]`),
    /** Expects something of a value in the page, and waits for it. */
    expect: (work, argument) => expect.poll(() => engine.evaluate(work, argument)),
    shown: (id) => app.expect(shownAt, byId(id)),
    screen: () => app.expect(shownAt, `(//*[@role="main"][${IN_VIEW}])[last()]`),
    /** Types, key by key and with Next between the fields, a male of 27 who scores 85.5. */
    async enter(changes = {}) {
      await app.tap('sex-male');
      await app.tap('age');
      await engine.type(Object.values({ ...TYPED_TEST, ...changes }).join('\n'));
    },
  };
  return app;
}
