import { createContext, useContext } from "react";

import type { ServiceContext } from "@/services/context";

export const ServicesContext = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  const context = useContext(ServicesContext);
  if (!context) throw new Error("useServiceContext requires a ServicesContext provider");
  return context;
}
