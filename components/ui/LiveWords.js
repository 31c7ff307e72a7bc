import { useEffect, useRef } from "react";

import { announce } from "../../services/announce";
import { Words } from "./Words";

/** Words that a screen reader says aloud when they change. */
export function LiveWords({ silent, children: message, ...rest }) {
  const said = useRef(message);
  useEffect(() => {
    if (!silent && message !== said.current) announce(message);
    said.current = message;
  }, [silent, message]);
  return <Words {...rest}>{message}</Words>;
}
