import { router } from "expo-router";

/** A screen that was opened by a link has no history, so it returns to Top. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Closes any screens above the tabs. */
export function openTab(href: "/" | "/history" | "/settings"): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

export function openShop(shopId: string): void {
  router.navigate({ pathname: "/shop/[shopId]", params: { shopId } });
}

/** For use from a modal, since a screen pushed above one is also presented as a modal. */
export function dismissToShop(shopId: string): void {
  router.dismissTo({ pathname: "/shop/[shopId]", params: { shopId } });
}

export function openShopRoute(shopId: string): void {
  router.navigate({ pathname: "/shop/[shopId]/route", params: { shopId } });
}

export function openRecord(recordId: string): void {
  router.navigate({ pathname: "/record/[recordId]", params: { recordId } });
}
