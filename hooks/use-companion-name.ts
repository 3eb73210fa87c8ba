import { useTranslation } from 'react-i18next';

import { useUserSex } from './use-user-sex';

export function useCompanionName(): string {
  const { t } = useTranslation();
  return t(`companion.names.${useUserSex()}`);
}
