import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {useBottomInset, useScrollBottomPadding} from './useBottomInset';
import {useRefreshControl, type RefreshHandler} from './useRefreshControl';

// Keeps the error line and the next control visible above the keyboard.
const KEYBOARD_OFFSET = 96;

interface ContainerProps {
  children: ReactNode;
}

function PaddedContent({children}: ContainerProps) {
  const paddingBottom = useScrollBottomPadding();

  return (
    <View className="grow gap-3.5 px-5" style={{paddingBottom}}>
      {children}
    </View>
  );
}

/** A screen's scrolling body, with the gutter and the gap between cards. */
export function ScrollContainer({
  onRefresh,
  children,
}: ContainerProps & {onRefresh?: RefreshHandler}) {
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <PaddedContent>{children}</PaddedContent>
    </ScrollView>
  );
}

/** A ScrollContainer that keeps the focused field above the keyboard. */
export function FormContainer({children}: ContainerProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <PaddedContent>{children}</PaddedContent>
    </KeyboardAwareScrollView>
  );
}

/** Actions that stay in place below a scroll container. */
export function ScreenFooter({children}: ContainerProps) {
  const paddingBottom = useBottomInset();

  return (
    <View className="gap-2 px-5 pt-3" style={{paddingBottom}}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1}});
