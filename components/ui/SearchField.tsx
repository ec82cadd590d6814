import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { InputBox } from '@/components/ui/InputBox';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible label. */
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      icon="search"
      background="surface"
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            tone="muted"
            label={t('common.clearSearch')}
            onPress={() => {
              onChangeText('');
            }}
          />
        )
      }
    />
  );
}
