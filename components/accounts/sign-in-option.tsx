import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const ICONS = {
  anonymous: 'shield-account-outline',
  device: 'cellphone-key',
  email: 'email-outline',
  recovery: 'key-outline',
} as const;

interface SignInOptionProps {
  method: keyof typeof ICONS;
  onPress: () => unknown;
  isHighlighted?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
}

export function SignInOption({
  method,
  onPress,
  isHighlighted,
  isLoading = false,
  disabled,
}: SignInOptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`accounts.signIn.${method}.title`);
  const subtitle = t(`accounts.signIn.${method}.subtitle`);
  return (
    <PressableCard
      label={title}
      accessibilityHint={subtitle}
      aria-busy={isLoading}
      isHighlighted={isHighlighted}
      disabled={isLoading || disabled}
      onPress={() => void onPress()}
      style={{ paddingHorizontal: 0, paddingVertical: space.xs }}
    >
      <ListRow
        icon={ICONS[method]}
        title={title}
        subtitle={subtitle}
        trailing={
          isLoading ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <Icon name="chevron-right" color="textSecondary" />
          )
        }
      />
    </PressableCard>
  );
}
