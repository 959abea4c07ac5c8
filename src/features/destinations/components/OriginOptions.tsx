import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconTile } from "@/components/IconTile";
import { MenuItem, TILE_DIVIDER_INDENT } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import type { Hub } from "@/features/content/schema";
import { getCityName } from "@/features/destinations/lib/cities";
import { getOriginName, isSameOrigin } from "@/features/destinations/lib/origins";
import { useOriginHub } from "@/features/traveler/hooks/use-origin-hub";
import { useLocalize } from "@/i18n/use-localize";

import { getOriginIcon } from "./origin-icon";

interface OriginOptionsProps {
  /** Names the group for screen readers. */
  label: string;
  origins: Hub[];
  onSelectHub: (hubId: string) => void;
}

export function OriginOptions({ label, origins, onSelectHub }: OriginOptionsProps): ReactNode {
  const localize = useLocalize();
  const originHub = useOriginHub();

  return (
    <View role="radiogroup" aria-label={label}>
      <MenuSection dividerIndent={TILE_DIVIDER_INDENT}>
        {origins.map((hub) => {
          const isSelected = isSameOrigin(hub, originHub);
          return (
            <MenuItem
              key={hub.id}
              role="radio"
              aria-checked={isSelected}
              leading={
                <IconTile icon={getOriginIcon(hub)} tone={isSelected ? "danger" : "neutral"} />
              }
              title={localize(getOriginName(hub))}
              subtitle={[hub.airport?.code, localize(getCityName(hub))].filter(Boolean).join(" · ")}
              trailingIcon={isSelected ? Check : null}
              // Choosing the current airport again keeps its terminal.
              onPress={() => onSelectHub(isSelected ? originHub.id : hub.id)}
            />
          );
        })}
      </MenuSection>
    </View>
  );
}
