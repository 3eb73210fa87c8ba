import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';

const COLLAPSED_LINE_COUNT = 12;

/** Collapses a post whose line breaks would fill several screens. */
export function PostText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  // Not a boolean, because the list recycles this component for other posts.
  const [expandedText, setExpandedText] = useState<string>();
  const isCollapsed = text !== expandedText && text.split(/[\n\r\u2028\u2029]/).length > COLLAPSED_LINE_COUNT;

  return (
    <>
      <AppText numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{text}</AppText>
      {isCollapsed && (
        <Button
          label={t('community.showMore')}
          variant="text"
          isCompact
          onPress={() => setExpandedText(text)}
        />
      )}
    </>
  );
}
