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
  const [root] = useState(() => {
    // Starting where "/" leads spares the navigators a second pass.
    const isAtFrontDoor = Platform.OS === "web" && window.location.pathname === "/";
    return <ExpoRoot context={routes} location={isAtFrontDoor ? landing : undefined} />;
  });
  return root;
}
