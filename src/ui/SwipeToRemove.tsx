import { type ReactNode, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import AppText from "./AppText";
import Icon from "./Icon";

const REMOVE_THRESHOLD = 110;

export type RowAccessibilityActions = Pick<
  ViewProps,
  "accessibilityActions" | "onAccessibilityAction"
>;

type Props = {
  itemId: string;
  label: string;
  /** Must not reject. If the item is still listed afterwards, the row slides back. */
  onRemove: () => Promise<unknown>;
  /** Spread `accessibilityActions` on the row's pressable, since a screen reader cannot swipe. */
  children: (accessibilityActions: RowAccessibilityActions) => ReactNode;
};

export default function SwipeToRemove({ itemId, label, onRemove, children }: Props): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  const swipedItemIdRef = useRef<string | null>(null);

  // FlashList recycles this row for other items, which must not inherit its offset.
  useLayoutEffect(() => {
    if (swipedItemIdRef.current !== null) swipeableRef.current?.reset();
    swipedItemIdRef.current = null;
  }, [itemId]);

  function recordSwipeStart(): void {
    swipedItemIdRef.current = itemId;
  }

  async function removeItem(): Promise<void> {
    // The row may have been recycled while it was sliding out.
    if (swipedItemIdRef.current !== itemId) return;
    await onRemove();
    swipeableRef.current?.close();
  }

  function renderBackground(): ReactNode {
    return (
      <View
        aria-hidden
        className="flex-1 flex-row items-center justify-end gap-1.5 bg-primary px-5"
      >
        <Icon name="trash-outline" color="on-primary" />
        <AppText variant="label" color="on-primary">
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      renderRightActions={renderBackground}
      onSwipeableOpenStartDrag={recordSwipeStart}
      onSwipeableOpen={removeItem}
    >
      <View className="bg-background">
        {children({
          accessibilityActions: [{ name: "remove", label }],
          onAccessibilityAction: onRemove,
        })}
      </View>
    </Swipeable>
  );
}
