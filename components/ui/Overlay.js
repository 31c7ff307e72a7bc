import { createContext, use } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { DoubleTapGuard } from "./DoubleTapGuard";

const InOverlay = createContext(false);

/** Lays its children over the whole app. */
export function Overlay({ label, onClose, children }) {
  const isNested = use(InOverlay);
  const content = (
    <InOverlay value>
      {children}
      <DoubleTapGuard />
    </InOverlay>
  );
  // When two modals close at once, iOS leaves the outer one in place, swallowing every touch.
  if (isNested && Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // iOS refuses to show a modal while another is still fading out.
      animationType={Platform.select({ android: "fade", default: "none" })}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
