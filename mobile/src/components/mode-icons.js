import Bus from "lucide-react-native/icons/bus";
import BusFront from "lucide-react-native/icons/bus-front";
import CableCar from "lucide-react-native/icons/cable-car";
import Footprints from "lucide-react-native/icons/footprints";
import TrainFront from "lucide-react-native/icons/train-front";
import TrainFrontTunnel from "lucide-react-native/icons/train-front-tunnel";
import TramFront from "lucide-react-native/icons/tram-front";

export const MODE_ICONS = {
  bus: BusFront,
  rail: TrainFront,
  brt: Bus,
  funicular: TrainFrontTunnel,
  lightrail: TramFront,
  cablecar: CableCar,
  walk: Footprints
};
