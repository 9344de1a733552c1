import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Tone} from '../theme/tones';
import {StatusMessage, type StatusMessageProps} from './EmptyState';
import {Screen} from './Screen';
import {ScreenFooter, ScrollContainer} from './ScrollContainer';
import {useAnnouncement} from './useAnnouncement';

interface ResultLayoutProps extends StatusMessageProps {
  tone: Tone;
  /** Buttons that stay visible, because the screen has no back button. */
  actions: ReactNode;
  /** Details, usually a ListGroup of DetailRow. */
  children?: ReactNode;
}

/** A whole screen that reports an outcome and glows in its colour. */
export function ResultLayout({
  actions,
  children,
  ...messageProps
}: ResultLayoutProps) {
  useAnnouncement(messageProps.title);

  return (
    <Screen glowTone={messageProps.tone}>
      <ScrollContainer>
        <View className="pb-4 pt-8">
          <StatusMessage {...messageProps} />
        </View>
        {children}
      </ScrollContainer>
      <ScreenFooter>{actions}</ScreenFooter>
    </Screen>
  );
}
