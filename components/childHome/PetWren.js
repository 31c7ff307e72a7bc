import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFeedback } from "../../hooks/useFeedback";
import { Wren } from "../art";
import { Moving } from "../celebrate";
import { Touchable } from "../ui";

const POSES = ["standing", "waving", "cheering"];

// Twinkle, Twinkle, Little Star, in degrees of the scale.
const TUNE = [0, 0, 4, 4, 5, 5, 4, 3, 3, 2, 2, 1, 1, 0];
const OCTAVE = 7;

/** Hops and sings a note each time it is tapped. */
export function PetWren({ style }) {
  const { t } = useTranslation("child");
  const play = useFeedback();
  const [taps, setTaps] = useState(0);

  function sing() {
    play("tick", { rise: TUNE[taps % TUNE.length] / OCTAVE });
    setTaps(taps + 1);
  }

  return (
    <Touchable repeatable label={t("wren")} onPress={sing} style={style}>
      <Moving key={taps} move="hop">
        <Wren pose={POSES[taps % POSES.length]} size={84} />
      </Moving>
    </Touchable>
  );
}
