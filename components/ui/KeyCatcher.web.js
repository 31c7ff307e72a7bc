import { useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";

// A screen lower in the stack, or behind a sheet, is still mounted and must not listen.
function isInFront(node) {
  const sheet = [...document.querySelectorAll("[aria-modal]")].at(-1);
  return node.offsetParent !== null && (!sheet || sheet.contains(node));
}

export function KeyCatcher({ onKey, style, children }) {
  const frame = useRef(null);

  const hear = useEffectEvent((event) => {
    if (event.ctrlKey || event.metaKey || event.altKey || event.repeat) return;
    if (!event.target.matches("input, textarea") && isInFront(frame.current)) onKey(event.key);
  });

  useEffect(() => {
    const listening = new AbortController();
    document.addEventListener("keydown", (event) => hear(event), { signal: listening.signal });
    return () => listening.abort();
  }, []);

  return (
    <View ref={frame} style={style}>
      {children}
    </View>
  );
}
