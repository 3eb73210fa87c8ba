import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CaseReport, ModerationCase, ResolutionRequest } from '@/api/endpoints.generated';
import { AuthorHeader } from '@/components/community/author-header';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { type ColorName, radii, sizes, space } from '@/constants/theme';
import { useRelativeTime } from '@/hooks/use-relative-time';

export type Resolution = ResolutionRequest['action'];

interface CaseCardProps {
  moderationCase: ModerationCase;
  onResolve: (action: Resolution) => void;
}

/** A null `alias` means that the account is deleted. */
function listResolutions({ post, alias, isBanned }: ModerationCase): Resolution[] {
  const resolutions: Resolution[] = post ? ['dismiss', 'hide'] : ['dismiss'];
  return isBanned || alias === null ? resolutions : [...resolutions, 'ban'];
}

function CaseFlag({ icon, color, label }: { icon: IconName; color: ColorName; label: string }): ReactElement {
  return (
    <Row gap="sm">
      <Icon name={icon} color={color} size={sizes.smallIcon} />
      <AppText variant="smallLabel" color={color} style={styles.flagLabel}>
        {label}
      </AppText>
    </Row>
  );
}

function ReportLine({ report }: { report: CaseReport }): ReactElement {
  const { t } = useTranslation();

  function describeReporter(): string {
    if (report.isAutomatic) return t('moderation.case.automatic');
    if (report.reporterAccountAgeDays === null) return t('moderation.case.deletedReporter');
    return t('moderation.case.accountAge', { count: report.reporterAccountAgeDays });
  }

  return (
    <Row wrap justify="space-between" style={styles.reportLine}>
      <AppText variant="smallLabel">{t(`community.report.reasons.${report.reason}`)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {describeReporter()}
      </AppText>
    </Row>
  );
}

export function CaseCard({ moderationCase, onResolve }: CaseCardProps): ReactElement {
  const { t } = useTranslation();
  const formatRelativeTime = useRelativeTime();
  const { alias, post, reports, isCrisis, isBanned, sentEncouragementCount } = moderationCase;

  return (
    <Card role="article" isHighlighted={isCrisis}>
      {isCrisis && <CaseFlag icon="lifebuoy" color="danger" label={t('moderation.case.crisis')} />}
      <AuthorHeader
        alias={alias}
        details={
          post
            ? t('moderation.case.post', { day: post.dayBucket, time: formatRelativeTime(post.createdAt) })
            : t('moderation.case.partner')
        }
      />
      <AppText>
        {post ? post.text : t('moderation.case.encouragements', { count: sentEncouragementCount ?? 0 })}
      </AppText>
      {post?.hidden && <CaseFlag icon="eye-off-outline" color="accent" label={t('moderation.case.hidden')} />}
      {post?.deletedAt ? (
        <CaseFlag icon="trash-can-outline" color="accent" label={t('moderation.case.deleted')} />
      ) : null}
      {isBanned && (
        <CaseFlag icon="account-cancel-outline" color="accent" label={t('moderation.case.banned')} />
      )}
      <Card tone="primary" style={styles.reports}>
        {reports.map((report) => (
          <ReportLine key={report.id} report={report} />
        ))}
      </Card>
      {isCrisis && (
        <AppText variant="caption" color="textSecondary">
          {t(
            reports.some(({ isAutomatic }) => isAutomatic)
              ? 'moderation.case.detectedCrisisAdvice'
              : 'moderation.case.reportedCrisisAdvice',
          )}
        </AppText>
      )}
      <Row wrap gap="sm">
        {listResolutions(moderationCase).map((action) => (
          <Button
            key={action}
            label={t(`moderation.actions.${action}.label`)}
            variant={action === 'ban' ? 'danger' : 'secondary'}
            isCompact
            onPress={() => onResolve(action)}
            style={styles.action}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  flagLabel: { flex: 1 },
  reports: { gap: space.sm, padding: space.md, borderRadius: radii.tile },
  reportLine: { columnGap: space.sm },
  action: { flexGrow: 1 },
});
