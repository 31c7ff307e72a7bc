import { QueryClientProvider } from "@tanstack/react-query";
import { ExpoRoot } from "expo-router";

import { Startup } from "./components/shell";
import { ServicesContext } from "./context/ServicesContext";
import "./locales";

const routes = require.context("./app");

export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <Startup>
          <ExpoRoot context={routes} />
        </Startup>
      </QueryClientProvider>
    </ServicesContext>
  );
}
