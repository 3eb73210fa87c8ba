import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectUnsyncedCount } from '@/store/outbox/outbox.selectors';
import { selectRecoveryMethods } from '@/store/records/profile.selectors';
import { signOut } from '@/store/session/end-session';
import { synchronize } from '@/store/sync/synchronize';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isRecoverable = useAppSelector(selectRecoveryMethods) !== 'none';
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const flushAction = useAsyncAction();
  const signOutAction = useAsyncAction();
  const [isOpen, setIsOpen] = useState(false);
  const isLossless = isRecoverable && unsyncedCount === 0;
  const confirmLabel = t(isLossless ? 'accounts.signOut.confirm' : 'accounts.signOut.confirmWithLoss');

  function openSheet(): void {
    setIsOpen(true);
    if (unsyncedCount > 0) void flushAction.run(() => dispatch(synchronize()));
  }

  function openAccountSafety(): void {
    setIsOpen(false);
    navigation.navigate('AccountSafety');
  }

  return (
    <>
      <ListRow icon="logout" title={t('accounts.signOut.label')} onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('accounts.signOut.title')}
        message={t('accounts.signOut.message')}
      >
        <Notice
          tone={isRecoverable ? 'success' : 'accent'}
          message={t(isRecoverable ? 'accounts.signOut.protected' : 'accounts.signOut.unprotected')}
        />
        {unsyncedCount > 0 && !flushAction.isRunning && (
          <Notice
            tone="accent"
            icon="cloud-off-outline"
            message={t('accounts.signOut.unsynced', { count: unsyncedCount })}
          />
        )}
        <ErrorNotice message={signOutAction.errorMessage} />
        {!isRecoverable && <Button label={t('accounts.signOut.keepAccount')} onPress={openAccountSafety} />}
        <Button
          variant={isLossless ? 'primary' : 'danger'}
          label={flushAction.isRunning ? t('accounts.signOut.syncing') : confirmLabel}
          isLoading={flushAction.isRunning || signOutAction.isRunning}
          onPress={() => signOutAction.run(() => dispatch(signOut()))}
        />
        <Button variant="text" label={t('common.cancel')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
