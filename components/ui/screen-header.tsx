import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/constants/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Row } from './layout';

interface ScreenHeaderProps {
  title?: string;
  /** Shows a close button instead of a back button. */
  isModal?: boolean;
  /** Defaults to going back. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, isModal = false, onBack, trailing }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  // Undefined on the lock screen, which is outside the navigator.
  const navigation = useContext(NavigationContext);
  return (
    <Row gap="sm">
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={onBack ?? ((): void => navigation?.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" isCentered numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
