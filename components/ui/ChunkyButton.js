import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { Emoji } from "./Emoji";
import { Icon } from "./Icon";
import { lip, pressedDown } from "./lip";
import { Touchable } from "./Touchable";
import { useTone } from "./useTone";
import { Words } from "./Words";

export function ChunkyButton({
  label,
  tone = "accent",
  icon,
  iconAfter,
  emoji,
  large,
  grow,
  disabled,
  style,
  ...rest
}) {
  const styles = useStyles();
  const { fill, ink } = useTone(disabled ? "muted" : tone);
  const glyph = { size: 26, tone: ink, strokeWidth: 2.8 };
  return (
    <Touchable
      disabled={disabled}
      style={[
        styles.button,
        fill,
        !disabled && styles[tone],
        large && styles.large,
        grow && styles.grow,
        style,
      ]}
      pressedStyle={pressedDown}
      {...rest}
    >
      {emoji && <Emoji emoji={emoji} size={32} />}
      {icon && <Icon icon={icon} {...glyph} />}
      <Words variant="step" tone={ink} center>
        {label}
      </Words>
      {iconAfter && <Icon icon={iconAfter} {...glyph} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: sizes.childTarget,
    maxWidth: "100%",
    marginBottom: sizes.lip,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
  },
  large: { minHeight: 64, borderRadius: radius.xl + space.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
  accent: lip(colors.accentLip),
  primary: lip(colors.primaryLip),
  soft: lip(colors.accentSoftLip),
  card: { borderWidth: 2, borderColor: colors.hairline, ...lip(colors.hairline) },
}));
