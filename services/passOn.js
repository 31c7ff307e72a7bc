import { Share } from "react-native";

/** How this platform hands a few words to another person. */
export const passOn = { way: "share", send: (message) => Share.share({ message }) };
