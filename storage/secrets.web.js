// A browser has no keychain, so secrets share the site's ordinary storage.
export { default as secrets } from "@react-native-async-storage/async-storage";
