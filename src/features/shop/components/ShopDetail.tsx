import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import type { CatalogShop } from "@/domain/shop/shopCatalog";
import { useLinks } from "@/providers/useLinks";
import { useSnapshotRefresh } from "@/providers/useSnapshotRefresh";
import NoticeBar from "@/ui/NoticeBar";
import GenreTile from "@/ui/shop/GenreTile";
import SourceCredits from "@/ui/shop/SourceCredits";
import { getGenreTint } from "@/ui/theme/genreStyles";
import TitleBar from "@/ui/TitleBar";

import HoursSection from "./HoursSection";
import ListingSection from "./ListingSection";
import LocationSection from "./LocationSection";
import ShopActionBar from "./ShopActionBar";
import ShopOverview from "./ShopOverview";
import VisitsSection from "./VisitsSection";

const HERO_IMAGE_SIZE = 164;
/** The scroll offset at which the text below the image would reach the title bar. */
const OPAQUE_TITLE_BAR_OFFSET = 128;

export default function ShopDetail({ shop, isUnlisted, sourceIds }: CatalogShop): ReactNode {
  const { t } = useTranslation();
  const { openWebPage } = useLinks();
  const [isScrolled, setIsScrolled] = useState(false);
  useSnapshotRefresh([shop.id]);

  return (
    <View className="flex-1 bg-background">
      <SafeAreaView
        edges={["top"]}
        className={`absolute inset-x-0 top-0 z-10 ${isScrolled ? "border-b border-border bg-background" : ""}`}
      >
        <TitleBar title={isScrolled ? shop.name : undefined} />
      </SafeAreaView>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsScrolled(event.nativeEvent.contentOffset.y > OPAQUE_TITLE_BAR_OFFSET)
        }
      >
        <SafeAreaView edges={["top"]} style={getGenreTint(shop.genre)}>
          <View className="items-center py-3">
            <GenreTile
              genre={shop.genre}
              photoUrl={shop.photoUrl}
              size={HERO_IMAGE_SIZE}
              isCircle
            />
          </View>
        </SafeAreaView>
        <View className="gap-3 p-4">
          {isUnlisted && <NoticeBar message={t("detail.unlisted")} />}
          <ShopOverview shop={shop} isUnlisted={isUnlisted} />
          <VisitsSection shopId={shop.id} />
          <LocationSection shop={shop} />
          <HoursSection shop={shop} />
          <ListingSection shop={shop} />
          <SourceCredits sourceIds={sourceIds} onOpenUrl={openWebPage} />
        </View>
      </ScrollView>
      <ShopActionBar shopId={shop.id} />
    </View>
  );
}
