import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {NavigationContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {durationsMs} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {useRegisterOpenSheet} from './openSheets';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';
import {useBottomInset} from './useBottomInset';

const SHEET_MARGIN = 8;
const TOP_GAP = 44;
const ANIMATION = {
  duration: durationsMs.sheet,
  easing: Easing.out(Easing.cubic),
};

interface SheetProps {
  /** The heading, and the sheet's name for screen readers. */
  title: string;
  /** Replaces the default heading. */
  header?: ReactNode;
  /** The user closed the sheet: by swipe, backdrop or Android's back button. */
  onClose: () => void;
  /** Keeps the user from closing the sheet, such as during a write. */
  isLocked?: boolean;
  children: ReactNode;
}

function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
}

/** A sheet is drawn above the navigator, so it would cover a screen that a push opens. */
function useScreenBlur(onBlur: () => void): void {
  const navigation = useContext(NavigationContext);
  useEffect(
    () => navigation?.addListener('blur', onBlur),
    [navigation, onBlur],
  );
}

/** A sibling of the navigator, because accessibilityViewIsModal hides only siblings. */
function ModalContainer({children}: {children?: ReactNode}) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

/**
 * A modal sheet as tall as its content, which scrolls when the window is shorter.
 * It is open while it is mounted, and keeps its last content while closing.
 */
export function Sheet({
  title,
  header,
  onClose,
  isLocked = false,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const modalRef = useRef<BottomSheetModal>(null);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  const requestClose = () => {
    if (!isLocked) {
      onClose();
    }
  };
  useAndroidBackButton(requestClose);
  useScreenBlur(requestClose);
  useRegisterOpenSheet();
  useAnnouncement(title);

  const handleDismiss = () => {
    // onDismiss also follows an unmount, when the parent may have opened another sheet.
    if (modalRef.current) {
      onClose();
    }
  };

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.55}
        pressBehavior={isLocked ? 'none' : 'close'}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      />
    ),
    [isLocked],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      detached
      topInset={insets.top + TOP_GAP}
      bottomInset={SHEET_MARGIN}
      enablePanDownToClose={!isLocked}
      enableOverDrag={false}
      animationConfigs={ANIMATION}
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      // The default makes the sheet one element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}>
      <BottomSheetScrollView
        bounces={false}
        style={[styles.sheet, {backgroundColor: colors.background}]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          // TalkBack would read the label instead of the text inside.
          importantForAccessibility="no"
          // VoiceOver's escape gesture reaches only a native ancestor.
          collapsable={false}
          onAccessibilityEscape={requestClose}
          className="rounded-[32px] border border-card-border px-5"
          style={{paddingBottom}}>
          <Touchable
            aria-label={t('components.close')}
            disabled={isLocked}
            onPress={requestClose}
            className="-mb-3.5 h-11 w-20 items-center self-center pt-2.5">
            <View className="h-1 w-11 rounded-full bg-track" />
          </Touchable>
          <View className="gap-3.5 pb-1">
            {header ?? (
              <Text role="heading" variant="title">
                {title}
              </Text>
            )}
            {children}
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  sheet: {marginHorizontal: SHEET_MARGIN, borderRadius: 32},
});
