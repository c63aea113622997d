import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Shop } from "@/domain/shop/shop";
import { useLinks } from "@/providers/useLinks";
import { useShopList } from "@/providers/useShopList";
import ActionRow from "@/ui/rows/ActionRow";
import RowGroup from "@/ui/rows/RowGroup";
import SwitchRow from "@/ui/rows/SwitchRow";
import SectionHeading from "@/ui/SectionHeading";

import DetailField from "./DetailField";

type Props = { shop: Shop };

export default function ListingSection({ shop }: Props): ReactNode {
  const { t } = useTranslation();
  const { openWebPage } = useLinks();
  const hiddenShops = useShopList("hidden");
  const { pageUrl } = shop;

  return (
    <View>
      <SectionHeading title={t("detail.more")} />
      <RowGroup>
        <DetailField
          icon="pricetag-outline"
          label={t("detail.category")}
          text={shop.sourceGenreName}
        />
        {pageUrl !== null && (
          <ActionRow
            icon="globe-outline"
            label={t("detail.providerPage", { source: t(`sources.${shop.source}`) })}
            destination="external"
            onPress={() => openWebPage(pageUrl)}
          />
        )}
        <SwitchRow
          icon="eye-off-outline"
          label={t("hidden.hide")}
          description={t("hidden.hideDescription")}
          isOn={hiddenShops.hasShop(shop.id)}
          onChange={() => hiddenShops.toggleShop(shop.id)}
        />
      </RowGroup>
    </View>
  );
}
