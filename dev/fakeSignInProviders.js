export function createFakeSignInProviders() {
  return { apple: null, google: null };
}
