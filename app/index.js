import { Redirect } from "expo-router";

import { useLanding } from "../hooks/useLanding";

export default function Landing() {
  return <Redirect href={useLanding()} />;
}
