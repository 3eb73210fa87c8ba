import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import { IconButton } from './icon-button';
import { TextField } from './text-field';

const DEBOUNCE_MS = 200;

interface SearchFieldProps {
  label: string;
  /** Called once typing pauses. The field owns its text, so a keystroke re-renders nothing else. */
  onSearch: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, onSearch, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    scheduleSearch(nextQuery);
    if (nextQuery === '') scheduleSearch.flush();
  }

  return (
    <TextField
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnify"
      value={query}
      onChangeText={changeQuery}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        query !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => changeQuery('')}
          />
        )
      }
    />
  );
}
