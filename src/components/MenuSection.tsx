import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { MenuCell } from "./MenuCell";

interface MenuSectionProps {
  dividerIndent?: number;
  children: ReactNode;
}

/** An outlined group of rows with dividers between them. */
export function MenuSection({ dividerIndent, children }: MenuSectionProps): ReactNode {
  const items = Children.toArray(children);

  return (
    <View>
      {Children.map(items, (item, index) => (
        <MenuCell index={index} cellCount={items.length} dividerIndent={dividerIndent}>
          {item}
        </MenuCell>
      ))}
    </View>
  );
}
