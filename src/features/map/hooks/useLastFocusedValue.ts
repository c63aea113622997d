import { useIsFocused } from "expo-router";
import { useState } from "react";

/** Follows `value` only while the screen is focused. `value` must be a prop or stored state. */
export function useLastFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) setFocusedValue(value);
  return focusedValue;
}
