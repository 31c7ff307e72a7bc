import isEqual from "fast-deep-equal";
import { useState } from "react";

import { useOpenFamily } from "../../context/FamilyContext";
import { useMinute } from "../useClock";
import { useRemembered } from "../useRemembered";

const TRIES_BEFORE_REST = 5;
const REST_MS = 60_000;

/** Checks three pictures. A rest after five wrong tries keeps a sibling from trying them all. */
export function useSecretCheck(child, onPass) {
  const { now } = useOpenFamily();
  const minute = useMinute();
  const [{ wrong = 0, restedAt }, saveTries] = useRemembered(`secret-tries.${child.id}`, {});
  const [wasWrong, setWasWrong] = useState(false);

  function pass() {
    saveTries({});
    onPass();
  }

  function check(pictures) {
    if (isEqual(pictures, child.pictureSecret)) return pass();
    setWasWrong(true);
    saveTries(wrong + 1 < TRIES_BEFORE_REST ? { wrong: wrong + 1 } : { restedAt: now() });
  }

  const isResting = Math.abs(Date.parse(minute) - Date.parse(restedAt)) < REST_MS;
  return { check, pass, wasWrong, isResting };
}
