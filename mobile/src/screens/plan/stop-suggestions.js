import { createSearchMatcher } from "@kavli/rules/search";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { LoadingState } from "@/components/loading-state";
import { MODE_ICONS } from "@/components/mode-icons";
import { modeColors } from "@/design/tokens";
import { useFormat } from "@/hooks/use-format";
import { useSavedStops } from "@/hooks/use-plan";
import { useStopSearch } from "@/hooks/use-stop-search";

function StopList({ stops, onSelect }) {
  const { t } = useTranslation("plan");
  const { formatName } = useFormat();

  function describeStop({ town, code }) {
    return [town && formatName(town), code && t("stopCode", { code })].filter(Boolean).join(" · ");
  }

  return (
    <Card isList>
      {stops.map((stop) => (
        <ListRow
          key={stop.id}
          title={formatName(stop.name)}
          subtitle={describeStop(stop)}
          icon={MODE_ICONS[stop.modes[0]]}
          iconColor={modeColors[stop.modes[0]]}
          hasChevron={false}
          onPress={() => onSelect(stop)}
        />
      ))}
    </Card>
  );
}

/** When the search fails, the stops of saved plans are offered, so that those plans can be opened. */
export function StopSuggestions({ searchText, onSelect }) {
  const { t } = useTranslation("plan");
  const { formatError } = useFormat();
  const query = useStopSearch(searchText);
  const savedStops = useSavedStops();

  if (query.isError) {
    const isMatch = createSearchMatcher(searchText);
    const matchingStops = savedStops.filter((stop) => isMatch([stop.name, stop.town]));
    return (
      <>
        {matchingStops.length > 0 && <StopList stops={matchingStops} onSelect={onSelect} />}
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t("unavailable")}
          message={formatError(query.error)}
          actionLabel={t("common:actions.retry")}
          onAction={() => query.refetch()}
        />
      </>
    );
  }
  if (!query.data) return <LoadingState />;
  if (query.data.length === 0) return <Banner tone="neutral" message={t("search.noMatches")} />;
  return <StopList stops={query.data} onSelect={onSelect} />;
}
