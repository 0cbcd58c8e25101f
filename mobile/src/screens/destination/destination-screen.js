import { parseValidatorCode } from "@kavli/rules/sticker";
import { useLocalSearchParams } from "expo-router";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { DeferredContent } from "@/components/deferred-content";
import { Screen } from "@/components/screen";
import { useFormat } from "@/hooks/use-format";
import { useAreRidesLoaded } from "@/rides/ride-hooks";
import { BoardingSheet } from "@/screens/destination/boarding-sheet";
import { LocationButton } from "@/screens/destination/location-button";
import { NewRidePicker } from "@/screens/destination/new-ride-picker";
import { UnresolvedCode } from "@/screens/destination/unresolved-code";
import { useBoardingChoice } from "@/screens/destination/use-boarding-choice";
import { useBoardingLocation } from "@/screens/destination/use-boarding-location";
import { useStandingRefresh } from "@/screens/scan/use-standing-refresh";

function Destination({ code }) {
  const { t } = useTranslation("ride");
  const { formatName } = useFormat();
  const areRidesLoaded = useAreRidesLoaded();
  const choice = useBoardingChoice(code);
  const location = useBoardingLocation(choice.boarding);
  const { nearbyStop, isNearestFirst } = location;
  const [isOfferDismissed, setIsOfferDismissed] = useState(false);
  // "unmounted", "open" or "closing". iOS shows one modal at a time, so a refusal waits for this one.
  const [sheetState, setSheetState] = useState("unmounted");
  const openSheet = useCallback(() => setSheetState("open"), []);
  useStandingRefresh();

  const nearbyStopOffer = nearbyStop && !isOfferDismissed && !choice.hasSelectedStop && (
    <Banner
      icon={LocateFixed}
      title={t("destination.nearbyStop", { stop: formatName(nearbyStop.name) })}
      actionLabel={t("destination.boardHere")}
      onAction={() => choice.selectStop(nearbyStop.code)}
      onDismiss={() => setIsOfferDismissed(true)}
    />
  );

  const status = areRidesLoaded ? choice.status : "loading";
  return (
    <>
      <Screen
        title={t("destination.title")}
        headerAction={
          <DeferredContent>
            <LocationButton location={location} />
          </DeferredContent>
        }
        isScrollable={status !== "ready"}
      >
        {status === "ready" ? (
          <NewRidePicker
            validator={choice.validator}
            canShowRefusal={sheetState === "unmounted"}
            boarding={choice.boarding}
            isNearestFirst={isNearestFirst}
            notice={nearbyStopOffer}
            // A station's validator is fixed to that station, so it needs no correction.
            onChangeBoarding={choice.boarding.line.id === null ? undefined : openSheet}
          />
        ) : (
          <UnresolvedCode status={status} onRetry={choice.retry} />
        )}
      </Screen>
      {sheetState !== "unmounted" && (
        <BoardingSheet
          choice={choice}
          isVisible={sheetState === "open"}
          onClose={() => setSheetState("closing")}
          onHidden={() => setSheetState("unmounted")}
        />
      )}
    </>
  );
}

/** The target of the camera, of a typed code and of the link in a sticker. */
export function DestinationScreen() {
  const code = parseValidatorCode(useLocalSearchParams().code);
  // A link opened over this screen changes only its parameter, so the key resets the rider's choices.
  return <Destination key={code} code={code} />;
}
