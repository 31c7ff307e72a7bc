import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui";

/** Shows a list's children `step` at a time, inside `as`, so a long one opens as fast as a short. */
export function ShowMore({ as: List, step, children, ...list }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(step);
  // Half a step fills a phone, so the other half can wait until that is painted.
  const shown = useDeferredValue(limit, Math.ceil(step / 2));
  const count = Math.min(step, children.length - limit);
  if (children.length === 0) return null;
  return (
    <>
      <List {...list}>{children.slice(0, shown)}</List>
      {count > 0 && (
        <Button
          variant="text"
          label={t("showMore", { count })}
          onPress={() => setLimit(limit + step)}
        />
      )}
    </>
  );
}
