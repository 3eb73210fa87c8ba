import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EncouragementPreset } from '@/api/endpoints.generated';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Row } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import { useEncouragementSender } from '@/hooks/use-encouragement-sender';
import { useToast } from '@/hooks/use-toast';
import { playHaptic } from '@/services/haptics';

const PRESETS: readonly EncouragementPreset[] = [
  'made_dua',
  'keep_going',
  'with_you',
  'well_done',
  'begin_again',
  'thank_you',
];

export function EncouragementPicker(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { sendPreset, isSending, errorMessage } = useEncouragementSender();

  async function handlePress(preset: EncouragementPreset): Promise<void> {
    if (!(await sendPreset(preset))) return;
    playHaptic('success');
    showToast(t('partner.encouragement.sent'));
  }

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('partner.encouragement.title')}
      </AppText>
      <Row wrap style={{ columnGap: space.sm }}>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`partner.encouragement.presets.${preset}`)}
            disabled={isSending}
            onPress={() => handlePress(preset)}
          />
        ))}
      </Row>
      <ErrorNotice message={errorMessage} />
    </Card>
  );
}
