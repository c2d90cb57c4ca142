// PLACEHOLDER for coaching: the next test's due month at the top of History, leading to NextTest.
export const NextTestRow = (): null => null;
