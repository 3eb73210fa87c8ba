import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { TAWBAH_DUA_IDS } from '@/data/featured-sources';
import type { LessonFeature } from '@/domain/programme/lesson';
import { useMadhhab } from '@/hooks/use-madhhab';

export function FeatureRow({ feature }: { feature: LessonFeature }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sourceId = TAWBAH_DUA_IDS[useMadhhab()];
  const rowPropsByFeature: Record<LessonFeature, { icon: IconName; onPress: () => void }> = {
    why: { icon: 'compass-outline', onPress: () => navigation.navigate('EditWhy') },
    checkIn: { icon: 'pencil-outline', onPress: () => navigation.navigate('CheckIn') },
    plans: { icon: 'sign-direction', onPress: () => navigation.navigate('EditPlan') },
    patterns: { icon: 'chart-bar', onPress: () => navigation.navigate('Patterns') },
    trustedPerson: { icon: 'phone-outline', onPress: () => navigation.navigate('TrustedPerson') },
    prayerTimes: { icon: 'mosque-outline', onPress: () => navigation.navigate('PrayerTimes') },
    tawbahDua: { icon: 'book-open-variant', onPress: () => navigation.navigate('Source', { sourceId }) },
    crisisHelp: { icon: 'hand-heart-outline', onPress: () => navigation.navigate('CrisisHelp') },
  };
  return (
    <ListRow
      title={t(`programme.lessons.links.${feature}.title`)}
      subtitle={t(`programme.lessons.links.${feature}.subtitle`)}
      {...rowPropsByFeature[feature]}
    />
  );
}
