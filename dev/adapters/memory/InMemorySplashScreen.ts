import type {SplashScreen} from '../../../src/adapters/SplashScreen';

export class InMemorySplashScreen implements SplashScreen {
  isVisible = true;

  async hide(): Promise<void> {
    this.isVisible = false;
  }
}
