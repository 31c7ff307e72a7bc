import { Words } from "./Words";

export function LiveWords({ silent, ...rest }) {
  return <Words aria-live={silent ? "off" : "polite"} {...rest} />;
}
