// Not a secret: it opens only the demo family's diary, on whichever device tries the demo.
export const DEMO_KEY = { version: 2, key: btoa("pennywren demo family diary key!") };
