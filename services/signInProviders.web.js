// Neither maker's library runs in a browser.
export function createSignInProviders() {
  return { apple: null, google: null };
}
