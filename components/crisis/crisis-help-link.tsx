import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { sizes, space } from '@/constants/theme';

export interface CrisisHelpLinkProps {
  label?: string;
  /** Called before the help screen opens, for example to close the enclosing sheet. */
  onOpen?: () => void;
}

export function CrisisHelpLink({ label, onOpen }: CrisisHelpLinkProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = label ?? t('companion.crisis.link');

  function openCrisisHelp(): void {
    onOpen?.();
    navigation.navigate('CrisisHelp');
  }

  return (
    <Touchable role="link" label={text} onPress={openCrisisHelp} style={styles.link}>
      <Icon name="hand-heart-outline" color="primary" size={sizes.smallIcon} />
      <AppText variant="smallLabel" color="primary" maxFontSizeMultiplier={1.5} style={styles.label}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  label: { flexShrink: 1, textDecorationLine: 'underline' },
});
