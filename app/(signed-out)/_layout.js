import { Stack } from "../../components/shell";

export default function SignedOutLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
