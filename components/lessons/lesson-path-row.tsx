import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Star } from '@/components/ui/star';
import { Touchable } from '@/components/ui/touchable';
import { brandColors, sizes, space } from '@/constants/theme';
import type { LessonPathEntry } from '@/domain/programme/lesson';
import { createStyles, ThemeNameContext, useTheme } from '@/hooks/use-theme';

const MARKER_SIZE = 46;

function StatusMarker({ position, status }: LessonPathEntry): ReactElement {
  const { colors } = useTheme();
  if (status === 'completed') {
    return (
      <Star size={MARKER_SIZE} fill={brandColors.gold}>
        <ThemeNameContext value="night">
          <Icon name="check-bold" size={sizes.smallIcon} color="onPrimary" />
        </ThemeNameContext>
      </Star>
    );
  }
  return (
    <Star size={MARKER_SIZE} fill={status === 'next' ? colors.primary : colors.border}>
      <AppText variant="label" color={status === 'next' ? 'onPrimary' : 'text'} allowFontScaling={false}>
        {position}
      </AppText>
    </Star>
  );
}

/** Half of the line that leads from `origin` to the lesson after it. */
function Connector({ origin }: { origin: LessonPathEntry | undefined }): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.connector,
        origin?.status === 'completed' && styles.completedConnector,
        !origin && styles.hidden,
      ]}
    />
  );
}

interface LessonPathRowProps {
  entry: LessonPathEntry;
  /** Undefined for the first row of a unit. */
  previousEntry: LessonPathEntry | undefined;
  isLast: boolean;
}

export function LessonPathRow({ entry, previousEntry, isLast }: LessonPathRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { lesson, position, status } = entry;
  const statusText = t(`programme.lessons.statuses.${status}`);

  return (
    <Touchable
      label={`${position}. ${lesson.title}, ${statusText}`}
      accessibilityHint={lesson.summary}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      style={styles.row}
    >
      <Column align="center">
        <Connector origin={previousEntry} />
        <StatusMarker {...entry} />
        <Connector origin={isLast ? undefined : entry} />
      </Column>
      <Card isHighlighted={status === 'next'} style={styles.card}>
        {status === 'next' && (
          <AppText variant="smallLabel" color="accent">
            {statusText}
          </AppText>
        )}
        <AppText variant="heading">{lesson.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {lesson.summary}
        </AppText>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: space.md },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  completedConnector: { backgroundColor: brandColors.gold },
  hidden: { opacity: 0 },
  card: { flex: 1, gap: 2, marginVertical: space.xs, paddingVertical: space.md },
}));
