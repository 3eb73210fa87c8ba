import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';

/** Collapsed by default, because its text names the habit. */
export function WhatCounts(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column gap="xs">
      <Button
        variant="text"
        isCompact
        icon={isOpen ? 'chevron-up' : 'help-circle-outline'}
        label={t('accounts.whatCounts.title')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Card tone="primary">
          <AppText>{t('accounts.whatCounts.message')}</AppText>
        </Card>
      )}
    </Column>
  );
}
