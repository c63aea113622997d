export { default } from "@/features/shop/ShopDetailScreen";
