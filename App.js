import { QueryClientProvider } from "@tanstack/react-query";
import { ExpoRoot } from "expo-router";
import { useState } from "react";
import { Platform } from "react-native";

import { Startup } from "./components/shell";
import { ServicesContext } from "./context/ServicesContext";
import { useLanding } from "./hooks/useLanding";
import "./locales";

const routes = require.context("./app");

export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <Startup>
          <Routes />
        </Startup>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function Routes() {
  const landing = useLanding();
  const [root] = useState(() => <ExpoRoot context={routes} location={firstAddress(landing)} />);
  return root;
}

// Left to itself, the router starts again at the address the page was loaded with when a tab takes
// the family back. Starting where "/" leads spares the navigators a second pass.
function firstAddress(landing) {
  if (Platform.OS !== "web") return undefined;
  return window.location.pathname === "/" ? landing : new URL(window.location.href);
}
