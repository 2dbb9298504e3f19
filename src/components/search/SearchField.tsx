import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import { useRef } from 'react';
import { View } from 'react-native';

import { isQueryTooLong, MAX_QUERY_LENGTH } from '../../lib/search/matchesQuery';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { TextField, type TextInputRef } from '../ui/TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const inputRef = useRef<TextInputRef>(null);

  function clearText() {
    props.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      isLabelHidden
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      error={isQueryTooLong(props.value) ? `A search can be up to ${MAX_QUERY_LENGTH} characters.` : null}
      className="px-4"
      leading={
        <View className="-mr-1 pl-3.5">
          <Icon icon={Search01Icon} size={20} />
        </View>
      }
      trailing={
        props.value !== '' && <IconButton icon={Cancel01Icon} label="Clear search" color="muted" onPress={clearText} />
      }
      {...props}
    />
  );
}
