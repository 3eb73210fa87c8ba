import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ui/error-notice';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { RadioRow } from '@/components/ui/radio-row';
import { Sheet } from '@/components/ui/sheet';
import { buildMadhhabChanges } from '@/domain/prayer-methods';
import { MADHHABS } from '@/domain/profile-fields';
import type { Madhhab } from '@/domain/source';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';

export function MadhhabRow(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { write, errorMessage } = useWrite();
  const [isOpen, setIsOpen] = useState(false);

  async function saveMadhhab(madhhab: Madhhab): Promise<void> {
    if (profile === null) return;
    const changes = buildMadhhabChanges(profile, madhhab);
    if (await write({ type: 'updateProfile', changes })) setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="book-open-page-variant-outline"
        title={t('accounts.madhhab.label')}
        subtitle={profile ? t(`accounts.madhhab.${profile.madhhab}`) : undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('accounts.madhhab.label')}
        message={t('accounts.madhhab.sheetMessage')}
      >
        <ListGroup>
          {MADHHABS.map((madhhab) => (
            <RadioRow
              key={madhhab}
              title={t(`accounts.madhhab.${madhhab}`)}
              isSelected={madhhab === profile?.madhhab}
              onPress={() => saveMadhhab(madhhab)}
            />
          ))}
        </ListGroup>
        <ErrorNotice message={errorMessage} />
      </Sheet>
    </>
  );
}
