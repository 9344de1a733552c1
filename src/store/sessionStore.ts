import {create} from 'zustand';

export interface Session {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

interface SessionState {
  session: Session | null;
  /** A screen that a signed-in user completes or skips before the tabs appear. */
  onboardingStep: 'newPassword' | 'confirmEmail' | null;
}

/** In memory only; `services/session` keeps the tokens in encrypted storage. */
export const useSessionStore = create<SessionState>(() => ({
  session: null,
  onboardingStep: null,
}));

export function setOnboardingStep(
  onboardingStep: SessionState['onboardingStep'],
): void {
  useSessionStore.setState({onboardingStep});
}
