import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { sizes } from '@/constants/theme';
import { useOpenUrl } from '@/hooks/use-open-url';

const CREDITS = [
  { name: 'tanzil', url: 'https://tanzil.net' },
  { name: 'saheeh', url: 'https://tanzil.net/trans/' },
  { name: 'hadithApi', url: 'https://github.com/fawazahmed0/hadith-api' },
  { name: 'thaqalayn', url: 'https://thaqalayn.net' },
  { name: 'wikisource', url: 'https://ar.wikisource.org' },
  { name: 'mafatih', url: 'https://github.com/MSadraShakouri/mafatih' },
  { name: 'geoNames', url: 'https://www.geonames.org' },
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'adhan', url: 'https://github.com/batoulapps/adhan-js' },
  { name: 'scowl', url: 'https://github.com/en-wl/wordlist' },
  { name: 'amiri', url: 'https://github.com/aliftype/amiri' },
  { name: 'jakarta', url: 'https://github.com/tokotype/PlusJakartaSans' },
  { name: 'icons', url: 'https://pictogrammers.com/library/mdi/' },
] as const;

export function CreditList(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <ListGroup title={t('library.about.creditsTitle')} footnote={t('library.about.tanzilNotice')}>
      {CREDITS.map(({ name, url }) => (
        <ListRow
          key={name}
          role="link"
          title={t(`library.about.credits.${name}.title`)}
          subtitle={t(`library.about.credits.${name}.subtitle`)}
          trailing={<Icon name="open-in-new" size={sizes.smallIcon} color="textSecondary" />}
          onPress={() => openUrl(url, t('library.about.linkError'))}
        />
      ))}
    </ListGroup>
  );
}
