import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import type { TestInstance } from "test-renderer";

/** FlashList reuses cells and positions each one absolutely, so tree order is not screen order. */
function getCellTop(element: TestInstance | null): number {
  if (!element) return 0;
  return StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent);
}

function getLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map((element) => element.props.accessibilityLabel ?? element.props["aria-label"]);
}

const getFirstPart = (label: string) => label.split(", ")[0];

export const getShopRowLabels = () => getLabels(/^(?!Pick \d).*, \d+ min walk/);
export const getShopRowNames = () => getShopRowLabels().map(getFirstPart);
export const getPickLabels = () =>
  getLabels(/^Pick \d: /).map((label) => label.slice("Pick 1: ".length));
export const getPickNames = () => getPickLabels().map(getFirstPart);
export const getRecordRowLabels = () => getLabels(/, \d stars?, /);
export const getRecordMenus = () => getRecordRowLabels().map(getFirstPart);
