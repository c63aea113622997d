import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import GroupLabel from "../GroupLabel";

type Props = { label?: string; children: ReactNode };

/** A bordered card with a line between its children. */
export default function RowGroup({ label, children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className="gap-1.5">
      {label !== undefined && <GroupLabel text={label} />}
      <View className="overflow-hidden rounded-2xl border border-border bg-surface">
        {rows.map((row, index) => (
          <View key={row.key} className={`border-border ${index > 0 ? "border-t" : ""}`}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}
