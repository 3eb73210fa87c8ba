import type { ScreenPrivacy } from '@/services/screen-privacy.service';

export class FakeScreenPrivacy implements ScreenPrivacy {
  isSwitcherProtected = false;

  async setSwitcherProtection(isEnabled: boolean): Promise<void> {
    this.isSwitcherProtected = isEnabled;
  }
}
