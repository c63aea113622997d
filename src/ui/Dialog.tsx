import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";

import FadeInView from "./FadeInView";

type Props = { onDismiss: () => void; children: ReactNode };

/**
 * Open while mounted. The fade is not Modal's own, because iOS drops a screen transition that
 * starts while a Modal is still animating out.
 */
export default function Dialog({ onDismiss, children }: Props): ReactNode {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <FadeInView style={{ flex: 1 }}>
        <View
          className="flex-1 items-center justify-center px-4 py-16"
          onAccessibilityEscape={onDismiss}
        >
          <Pressable
            aria-hidden
            focusable={false}
            className="absolute inset-0 bg-black/50"
            onPress={onDismiss}
          />
          <View className="w-full max-w-sm shrink overflow-hidden rounded-2xl border border-border bg-surface">
            <ScrollView bounces={false} className="grow-0">
              {children}
            </ScrollView>
          </View>
        </View>
      </FadeInView>
    </Modal>
  );
}
