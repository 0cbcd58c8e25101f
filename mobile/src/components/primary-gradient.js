import { LinearGradient } from "expo-linear-gradient";

import { gradients } from "@/design/tokens";

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** A view filled with the diagonal violet-to-blue gradient. */
export function PrimaryGradient(viewProps) {
  return <LinearGradient colors={gradients.primary} start={START} end={END} {...viewProps} />;
}
