import { listBoardingIndexes } from "@kavli/rules/boarding-stops";
import MapPin from "lucide-react-native/icons/map-pin";
import { useTranslation } from "react-i18next";

import { ChoiceGroup } from "@/components/choice-group";
import { Sheet } from "@/components/sheet";
import { useFormat } from "@/hooks/use-format";
import { UnresolvedCode } from "@/screens/destination/unresolved-code";

/** Corrects the direction and the boarding stop. `choice` is the result of useBoardingChoice. */
export function BoardingSheet({ choice, onClose, ...sheetProps }) {
  const { t } = useTranslation("ride");
  const { formatName } = useFormat();
  const { boarding, directions } = choice;

  const createDirectionOption = ({ code, headsign }) => ({
    value: code,
    label: t("common:towards", { headsign: formatName(headsign) })
  });

  function createStopOption(stopIndex) {
    const { code, name, town } = boarding.line.stops[stopIndex];
    return { value: code, label: formatName(name), description: town && formatName(town) };
  }

  function handleStopChange(stopCode) {
    choice.selectStop(stopCode);
    onClose();
  }

  return (
    <Sheet {...sheetProps} onClose={onClose} icon={MapPin} title={t("destination.boardingTitle")}>
      {directions.length > 1 && (
        <ChoiceGroup
          label={t("destination.direction")}
          value={choice.directionCode}
          onChange={choice.selectDirection}
          options={directions.map(createDirectionOption)}
        />
      )}
      {boarding ? (
        <ChoiceGroup
          label={t("destination.boardingStop")}
          value={boarding.line.stops[boarding.stopIndex].code}
          onChange={handleStopChange}
          options={listBoardingIndexes(boarding.line).map(createStopOption)}
        />
      ) : (
        <UnresolvedCode status={choice.status} onRetry={choice.retry} />
      )}
    </Sheet>
  );
}
