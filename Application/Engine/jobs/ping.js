/** Resolves once the page is up, without loading any model. */
export default async function ping() {
  return {userAgent: navigator.userAgent};
}
