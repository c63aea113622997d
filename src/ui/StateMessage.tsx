import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "./AppText";
import Button, { type ButtonAction } from "./Button";
import Illustration, { type IllustrationName } from "./Illustration";

export type StateMessageProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  primaryAction?: ButtonAction;
  secondaryAction?: ButtonAction;
};

/** The one pattern for empty, error and blocked states. Outside a list, use StateView. */
export default function StateMessage({
  illustration,
  title,
  message,
  primaryAction,
  secondaryAction,
}: StateMessageProps): ReactNode {
  return (
    <View className="items-center px-6 py-6">
      <View className="h-36 w-36 items-center justify-center rounded-full bg-surface-muted">
        <Illustration name={illustration} size={88} />
      </View>
      <AppText role="heading" variant="heading" className="mt-5 text-center">
        {title}
      </AppText>
      <AppText color="foreground-muted" className="mt-1.5 max-w-xs text-center">
        {message}
      </AppText>
      {primaryAction && (
        <View className="mt-6 w-full max-w-60 gap-2.5">
          <Button {...primaryAction} />
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
