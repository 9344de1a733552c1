import type {PropsWithChildren} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';

import {ThemeScope} from '../../src/theme/ThemeProvider';

interface SheetFrameProps {
  title: string;
  colorScheme: 'light' | 'dark';
  onClose: () => void;
}

/** A native modal, because the provider's sheet is drawn outside the app's view tree too. */
export function SheetFrame({
  title,
  colorScheme,
  onClose,
  children,
}: PropsWithChildren<SheetFrameProps>) {
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <ThemeScope
        colorScheme={colorScheme}
        className="flex-1 justify-end pt-14">
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.backdrop}
          onPress={onClose}
        />
        <View className="shrink overflow-hidden rounded-t-[32px] bg-background">
          <ScrollView
            bounces={false}
            contentContainerClassName="gap-3.5 px-5 pb-10 pt-5">
            {children}
          </ScrollView>
        </View>
      </ThemeScope>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: 'rgba(0, 0, 0, 0.55)',
    outlineWidth: 0,
  },
});
