declare module "japan-train-data" {
  export type Station = {
    gid: number;
    name: { ja: string; en: string };
    location: { lat: number; lng: number; postalCode?: { ja?: string } };
  };

  export const lines: { id: number; name: { ja: string }; stations: Station[] }[];
}
