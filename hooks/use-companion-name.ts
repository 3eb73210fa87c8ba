import { useTranslation } from 'react-i18next';

import { useProfile } from './use-profile';

export function useCompanionName(): string {
  const { t } = useTranslation();
  return t(`companion.names.${useProfile()?.sex ?? 'man'}`);
}
