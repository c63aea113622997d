import { useLocales } from "expo-localization";
import { type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";

import { createI18n, selectLanguage } from "@/i18n/createI18n";
import type { Services } from "@/services/services";
import { createActions } from "@/stores/actions/createActions";
import { createStores } from "@/stores/createStores";

import { AppContext, type AppContextValue } from "./appContext";
import { useAppLifecycle } from "./useAppLifecycle";

type Props = { services: Services; children: ReactNode };

function createContextValue(services: Services): AppContextValue {
  const stores = createStores(services);
  return { services, stores, actions: createActions(services, stores) };
}

export default function AppProvider({ services, children }: Props): ReactNode {
  const language = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const [i18n] = useState(() => createI18n(language));
  const [contextValue] = useState(() => createContextValue(services));

  useAppLifecycle(contextValue);

  // Android changes the language without restarting the app.
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <AppContext value={contextValue}>{children}</AppContext>
    </I18nextProvider>
  );
}
