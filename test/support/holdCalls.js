/**
 * Keeps calls to one method of a service waiting, so that a job is still running however slow the
 * test is. Resolves to the function that lets them through.
 */
export async function holdCalls(page, service, method) {
  const gate = await page.evaluateHandle(
    ([name, key]) => {
      const owner = window.devServices[name];
      const call = owner[key];
      const {promise, resolve} = Promise.withResolvers();
      owner[key] = (...args) => promise.then(() => call(...args));
      return {open: resolve};
    },
    [service, method],
  );
  return () => gate.evaluate(({open}) => open());
}
