import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import type { MapColors } from "@/features/map/lib/map-colors";
import type { MapScene } from "@/features/map/lib/scene";
import { getDotPattern } from "@/features/map/lib/scene-strokes";
import { layOutThumbnail } from "@/features/map/lib/thumbnail";

import { ThumbnailTiles } from "./ThumbnailTiles";

const PIN_RADIUS = 6.5;
const RIDE_END_RADIUS = 3.5;

interface ThumbnailDrawingProps {
  scene: MapScene;
  colors: MapColors;
}

/** Covers its parent, which grows taller than the drawing with large text. */
export function ThumbnailDrawing({ scene, colors }: ThumbnailDrawingProps): ReactNode {
  const { viewport, rings, strokes, rideEnds, pins } = layOutThumbnail(scene, colors);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${viewport.width} ${viewport.height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <ThumbnailTiles viewport={viewport} colors={colors} />
      {rings.map(({ x, y, radius }) => (
        <Circle
          key={radius}
          cx={x}
          cy={y}
          r={radius}
          fill={colors.ringFill}
          fillOpacity={1 / rings.length}
          stroke={colors.ringStroke}
          strokeWidth={0.75}
          strokeDasharray="2 3"
        />
      ))}
      {strokes.map(({ pathData, color, width, isDotted }, index) => (
        <Path
          key={index}
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeDasharray={isDotted ? getDotPattern(width) : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {rideEnds.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={RIDE_END_RADIUS} fill={colors.pin} />
      ))}
      {pins.map(({ x, y }, pinIndex) => (
        <Circle
          key={pinIndex}
          cx={x}
          cy={y}
          r={PIN_RADIUS}
          fill={pinIndex === 0 ? colors.selectedPin : colors.pin}
          stroke={colors.casing}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
