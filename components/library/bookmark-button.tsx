import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import type { Source } from '@/domain/source';
import { useBookmarks } from '@/hooks/use-synced-records';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';
import { playHaptic } from '@/services/haptics';

interface BookmarkButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant' | 'style'> {
  source: Source;
}

export function BookmarkButton({ source, ...buttonProps }: BookmarkButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { write } = useWrite();
  const isBookmarked = useBookmarks().some(({ sourceId }) => sourceId === source.id);

  async function toggleBookmark(): Promise<void> {
    playHaptic('selection');
    const isSaved = await write({
      type: isBookmarked ? 'deleteBookmark' : 'putBookmark',
      sourceId: source.id,
    });
    if (!isSaved) showToast(t('common.saveError'));
  }

  return (
    <IconButton
      label={t(isBookmarked ? 'library.removeBookmark' : 'library.addBookmark', {
        citation: source.shortRef,
      })}
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'accent' : undefined}
      onPress={toggleBookmark}
      {...buttonProps}
    />
  );
}
