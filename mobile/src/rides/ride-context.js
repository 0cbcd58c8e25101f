import { createContext } from "react";

/** Holds { engine, catalogue }. */
export const RideContext = createContext(null);
