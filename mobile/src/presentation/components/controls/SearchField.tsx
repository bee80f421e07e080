import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Input } from './Input';

const DEBOUNCE_DELAY_MS = 300;

interface SearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text once typing has paused. */
  onSearch(query: string): void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, onSearch, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => reportSearch(text.trim()), text ? DEBOUNCE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Input
      role="searchbox"
      label={placeholder}
      placeholder={placeholder}
      icon="magnify"
      value={text}
      onChangeText={setText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      boxStyle={{ paddingRight: 0 }}
      trailing={
        text !== '' && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.actions.clearSearch')}
            onPress={() => setText('')}
          />
        )
      }
    />
  );
}
