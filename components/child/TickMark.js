import { useTheme } from "../../context/ThemeContext";
import { svg } from "../../design/drawings";
import { Drawing } from "../art";

/** The green tick that means "done" on every child's screen. */
export function TickMark(props) {
  const { colors } = useTheme();
  const shapes =
    `<circle cx="22" cy="22" r="22" fill="${colors.primary}"/>` +
    `<path d="M13 23l6 6 12-13" fill="none" stroke="${colors.onPrimary}" stroke-width="4" ` +
    `stroke-linecap="round" stroke-linejoin="round"/>`;
  return <Drawing markup={svg("0 0 44 44", shapes)} {...props} />;
}
