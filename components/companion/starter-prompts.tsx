import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Chip } from '@/components/ui/chip';
import { space } from '@/constants/theme';

const STARTER_NAMES = ['urge', 'alone', 'sleep', 'slipped', 'guilt'] as const;

export function StarterPrompts({ onSelect }: { onSelect: (text: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  // The keyboard leaves a small phone too little room for both these and the messages.
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {STARTER_NAMES.map((name) => {
        const text = t(`companion.starters.${name}`);
        return <Chip key={name} label={text} onPress={() => onSelect(text)} />;
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -space.gutter },
  content: { gap: space.sm, paddingHorizontal: space.gutter },
});
