import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StandaloneBreathing } from '@/components/privacy/standalone-breathing';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { brandColors } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useServices } from '@/hooks/use-services';
import { ThemeNameContext } from '@/hooks/use-theme';

interface CrashScreenProps {
  error: unknown;
  onRetry: () => void;
  onOpenSos: () => void;
}

/** Also offers breathing, which works when the fault is in the navigator or in SOS itself. */
export function CrashScreen({ error, onRetry, onOpenSos }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [isBreathing, setIsBreathing] = useState(false);

  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  useHardwareBack(isBreathing, () => setIsBreathing(false));

  if (isBreathing) return <StandaloneBreathing onClose={() => setIsBreathing(false)} />;
  return (
    <Screen
      footer={
        <>
          <ThemeNameContext value="night">
            <Button
              variant="secondary"
              icon="lifebuoy"
              label={t('common.sos')}
              onPress={onOpenSos}
              style={styles.sosButton}
            />
          </ThemeNameContext>
          <Button variant="text" label={t('privacy.lock.breath')} onPress={() => setIsBreathing(true)} />
        </>
      }
    >
      <EmptyState
        icon="weather-cloudy"
        title={t('privacy.crash.title')}
        message={t('privacy.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sosButton: { backgroundColor: brandColors.sos },
});
