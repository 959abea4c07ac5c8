import type { ContentIndex } from "@/features/content/lib/content-index";
import { getLineColors } from "@/features/content/lib/line-colors";
import type { Entrance, TransitLine } from "@/features/content/schema";
import { getName, localizeText, type Language } from "@/lib/localized-text";

import { getLabelTexts, type MapMarker, type MarkerLabel } from "./marker";
import { getNetworkLines, isLocated, pickCoordinate, type LocatedStation } from "./network";
import type { MapSymbol } from "./symbols";

const MIN_ZOOMS = {
  metroDot: 10.5,
  metroLabel: 12,
  closeUp: 15,
  entrance: 15.5,
  busStopLabel: 17.5,
};

/** Returns the stations, exits, elevators and bus stops of the bundle, by descending priority. */
export function buildNetworkMarkers(content: ContentIndex, language: Language): MapMarker[] {
  const network = getNetworkLines(content);
  const metroStations = new Set(network.flatMap(({ stations }) => stations));
  const stations = content.bundle.stations.filter(isLocated);
  const mainLineStations = stations.filter(
    (station) => station.kind === "rail" && !metroStations.has(station),
  );
  const entrances = stations.flatMap((station) => station.entrances ?? []);

  return [
    ...network.flatMap(({ line, stations }) => buildRailMarkers(stations, language, line)),
    ...buildRailMarkers(mainLineStations, language),
    ...entrances.filter(({ kind }) => kind === "exit").map(buildEntranceMarker),
    ...entrances.filter(({ kind }) => kind === "elevator").map(buildEntranceMarker),
    ...stations.filter(({ kind }) => kind !== "rail").map((stop) => buildBusMarker(stop, language)),
  ];
}

/** Without a `line` the stations are on a main line, and serve as landmarks at every zoom. */
function buildRailMarkers(
  stations: LocatedStation[],
  language: Language,
  line?: TransitLine,
): MapMarker[] {
  const closeUpSymbol = getStationSymbol(line, language);

  return stations.flatMap((station): MapMarker[] => {
    const coordinate = pickCoordinate(station);
    const texts = getLabelTexts(getName(station), language);
    return [
      {
        coordinate,
        symbol: { kind: "stationDot", color: line?.color },
        label: { ...texts, emphasis: "low", minZoom: line && MIN_ZOOMS.metroLabel },
        minZoom: line && MIN_ZOOMS.metroDot,
        maxZoom: MIN_ZOOMS.closeUp,
      },
      {
        coordinate,
        symbol: closeUpSymbol,
        label: { ...texts, emphasis: "medium" },
        minZoom: MIN_ZOOMS.closeUp,
      },
    ];
  });
}

function getStationSymbol(line: TransitLine | undefined, language: Language): MapSymbol {
  if (!line) return { kind: "station" };
  const text = localizeText(line.badgeLabel, language);
  return { kind: "station", text, lineColors: getLineColors(line) };
}

function buildEntranceMarker(entrance: Entrance): MapMarker {
  const { kind, exitNumber = "", isApproximate } = entrance;
  return {
    coordinate: pickCoordinate(entrance),
    symbol: kind === "exit" ? { kind, text: exitNumber, isApproximate } : { kind, isApproximate },
    minZoom: MIN_ZOOMS.entrance,
  };
}

function buildBusMarker(stop: LocatedStation, language: Language): MapMarker {
  const isTerminal = stop.kind === "bus_terminal";
  const label: MarkerLabel = {
    ...getLabelTexts(getName(stop), language),
    emphasis: "low",
    minZoom: isTerminal ? undefined : MIN_ZOOMS.busStopLabel,
  };
  return {
    coordinate: pickCoordinate(stop),
    symbol: { kind: "busStop" },
    label,
    minZoom: isTerminal ? MIN_ZOOMS.metroLabel : MIN_ZOOMS.entrance,
  };
}
