import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import type { Pattern } from '@/domain/programme/patterns';
import { usePatternDescription } from '@/hooks/use-pattern-description';
import { usePatterns } from '@/hooks/use-patterns';

function SignificantPatternRow({
  pattern,
  onPress,
}: {
  pattern: Pattern;
  onPress: () => void;
}): ReactElement {
  const { icon, title, sentence } = usePatternDescription(pattern);
  return <ListRow icon={icon} tone="accent" title={title} subtitle={sentence} onPress={onPress} />;
}

/** Shows the first significant pattern and opens the rest. */
export function PatternsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pattern] = usePatterns();
  const openPatterns = (): void => navigation.navigate('Patterns');

  if (pattern?.isSignificant) return <SignificantPatternRow pattern={pattern} onPress={openPatterns} />;
  return (
    <ListRow
      icon="chart-bar"
      title={t('programme.patterns.title')}
      subtitle={t(pattern ? 'programme.patterns.nothingSignificant' : 'programme.patterns.empty.title')}
      onPress={openPatterns}
    />
  );
}
