export function createSignInProviders() {
  return { apple: null, google: null };
}
