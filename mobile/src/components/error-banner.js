import { Banner } from "@/components/banner";
import { useFormat } from "@/hooks/use-format";

/** Shows the message of `error`, a request error or a string. Renders nothing without one. */
export function ErrorBanner({ error }) {
  const { formatError } = useFormat();
  if (!error) return null;
  return <Banner tone="danger" message={typeof error === "string" ? error : formatError(error)} />;
}
