import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community.api';
import type { FeedPost } from '@/api/endpoints.generated';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { RequestSheet } from '@/components/ui/request-sheet';
import { Sheet } from '@/components/ui/sheet';

import { ReportSheet } from './report-sheet';

export type PostSheetName = 'options' | 'report' | 'block' | 'delete';

interface PostSheetsProps {
  post: FeedPost;
  openSheet: PostSheetName | null;
  onChangeSheet: (sheet: PostSheetName | null) => void;
}

export function PostSheets({ post, openSheet, onChangeSheet }: PostSheetsProps): ReactElement {
  const { t } = useTranslation();
  const [reportPost] = communityApi.useReportPostMutation();
  const [blockAuthor] = communityApi.useBlockPostAuthorMutation();
  const [deletePost] = communityApi.useDeletePostMutation();
  const { id: postId, isOwn } = post;
  const alias = post.alias ?? t('community.formerMember');
  const removal = isOwn ? 'delete' : 'block';
  const closeSheet = (): void => onChangeSheet(null);

  return (
    <>
      <Sheet isOpen={openSheet === 'options'} onClose={closeSheet} title={t('community.actions.title')}>
        <ListGroup>
          {isOwn ? (
            <ListRow
              icon="trash-can-outline"
              tone="danger"
              title={t('community.actions.delete')}
              onPress={() => onChangeSheet('delete')}
            />
          ) : (
            <ListRow
              icon="flag-outline"
              tone="accent"
              title={t('community.actions.report')}
              subtitle={t('community.actions.reportHint')}
              onPress={() => onChangeSheet('report')}
            />
          )}
          {!isOwn && post.alias !== null && (
            <ListRow
              icon="account-cancel-outline"
              title={t('community.actions.block', { alias })}
              subtitle={t('community.actions.blockHint')}
              onPress={() => onChangeSheet('block')}
            />
          )}
        </ListGroup>
      </Sheet>
      <ReportSheet
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
        title={t('community.report.title')}
        message={t('community.report.message')}
        sendReport={(reason) => reportPost({ postId, postReportRequest: { reason } }).unwrap()}
      />
      <RequestSheet
        isOpen={openSheet === removal}
        onClose={closeSheet}
        isDestructive
        title={t(`community.${removal}.title`)}
        message={t(`community.${removal}.message`, { alias })}
        confirmLabel={t(`community.${removal}.confirm`)}
        successMessage={t(`community.${removal}.done`)}
        sendRequest={() => (isOwn ? deletePost : blockAuthor)({ postId }).unwrap()}
      />
    </>
  );
}
