import { type ComponentRef, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import Icon from "./Icon";
import IconButton from "./IconButton";
import UncontrolledInput from "./UncontrolledInput";

type Props = {
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  autoFocus?: boolean;
};

export default function SearchField({
  placeholder,
  text,
  onChangeText,
  onFocus,
  autoFocus,
}: Props): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function clearText(): void {
    inputRef.current?.clear();
    onChangeText("");
  }

  return (
    <View className="flex-row items-center gap-2 rounded-xl bg-surface-muted pl-3">
      <Icon name="search" size={18} color="foreground-muted" />
      <UncontrolledInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        initialText={text}
        onChangeText={onChangeText}
        onFocus={onFocus}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {text !== "" && (
        <IconButton
          icon="close-circle"
          label={t("common.clearText")}
          hasBorder={false}
          onPress={clearText}
        />
      )}
    </View>
  );
}
