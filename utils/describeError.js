import { i18n } from "../locales";

/** Words a Refusal or an ApiError by its code. */
export function describeError({ code, details }) {
  return i18n.t([`errors:reason.${code}`, "errors:reason.unknown"], { replace: details });
}

/** A command that this device took but the server refused: what did not happen, and why. */
export function describeRefusal({ type, error }) {
  const subject = type.split(".")[0];
  return i18n.t("errors:refused", {
    what: i18n.t([`errors:change.${type}`, `errors:change.${subject}.any`, "errors:change.any"]),
    why: describeError({ code: error.code, details: error }),
  });
}
