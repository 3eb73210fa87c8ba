import { AppLockOptionsScreen } from '@/app/app-lock/app-lock-options.screen';
import { AppLockRemovalScreen } from '@/app/app-lock/app-lock-removal.screen';
import { AppLockSetupScreen } from '@/app/app-lock/app-lock-setup.screen';
import { DeleteAccountScreen } from '@/app/privacy/delete-account.screen';
import { ExportDataScreen } from '@/app/privacy/export-data.screen';
import { ImportDataScreen } from '@/app/privacy/import-data.screen';

export const privacyRoutes = {
  AppLockSetup: AppLockSetupScreen,
  AppLockOptions: AppLockOptionsScreen,
  AppLockRemoval: AppLockRemovalScreen,
  ExportData: ExportDataScreen,
  ImportData: ImportDataScreen,
  DeleteAccount: DeleteAccountScreen,
};
