import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { useField, type ControlledFieldProps } from '@/components/form/useField';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { InputBox } from '@/components/ui/InputBox';
import { normalizeTags } from '@/domain/text';

interface TagFieldProps<TValues extends FieldValues, TOutput> extends ControlledFieldProps<
  TValues,
  TOutput,
  string[]
> {
  placeholder?: string;
}

/** A comma, unless it may be the thousands separator of a number such as 1,200. */
const TAG_SEPARATOR = /(?<!\d),|,(?=\D)/;

/** The chips on screen and the text that is still in the input. */
interface TagEntry {
  tags: string[];
  text: string;
}

function getEntryValue({ tags, text }: TagEntry): string[] {
  return normalizeTags([...tags, text]);
}

/** Free tags. The form value always includes the text being typed, so a submit or an autosave keeps it. */
export function TagField<TValues extends FieldValues, TOutput>({
  placeholder,
  ...props
}: TagFieldProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, markTouched, fieldProps } = useField<TValues, TOutput, string[]>(props);
  const [lastEntry, setLastEntry] = useState<TagEntry>({ tags: value, text: '' });
  // The two differ after the form is reset, and the form's value then wins.
  const { tags, text } = isEqual(getEntryValue(lastEntry), value) ? lastEntry : { tags: value, text: '' };

  function updateEntry(entry: TagEntry): void {
    setLastEntry(entry);
    setValue(getEntryValue(entry));
  }

  function changeText(typedText: string): void {
    const segments = typedText.split(TAG_SEPARATOR);
    updateEntry({
      tags: normalizeTags([...tags, ...segments.slice(0, -1)]),
      text: (segments.at(-1) ?? '').trimStart(),
    });
  }

  function addTag(): void {
    updateEntry({ tags: value, text: '' });
  }

  return (
    <Field {...fieldProps}>
      <InputBox
        aria-label={props.label}
        placeholder={placeholder}
        value={text}
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
        isInvalid={fieldProps.error !== undefined}
        onChangeText={changeText}
        onSubmitEditing={addTag}
        onBlur={markTouched}
        suffix={
          <IconButton
            icon="add-circle"
            iconSize={26}
            variant="plain"
            tone="primary"
            label={t('common.form.addTag', { label: props.label })}
            isDisabled={text.trim() === ''}
            onPress={addTag}
          />
        }
      />
      {tags.length > 0 && (
        <ChipGroup>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              trailingIcon="close"
              accessibilityLabel={t('common.form.removeTag', { tag })}
              onPress={() => {
                updateEntry({ tags: tags.filter((otherTag) => otherTag !== tag), text });
              }}
            />
          ))}
        </ChipGroup>
      )}
    </Field>
  );
}
