import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { MAX_LENGTH } from '@sidelight/rules';
import { useEffect, useRef } from 'react';
import Icon from './Icon.jsx';

/**
 * Calls `onSearch` when typing pauses, with undefined once it is empty. `value`
 * is for a search that can also change elsewhere.
 */
const SearchField = ({ label, value = '', onSearch, ...props }) => {
  const search = useDebouncedCallback(onSearch, 200);
  const input = useRef(null);
  useEffect(() => {
    if (input.current !== document.activeElement) {
      input.current.value = value;
    }
  }, [value]);

  return (
    <TextInput
      ref={input}
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Icon path={mdiMagnify} size={18} />}
      onChange={event => search(event.target.value.trim() || undefined)}
      flex="1 1 14rem"
      maw={380}
      maxLength={MAX_LENGTH.name}
      {...props}
    />
  );
};

export default SearchField;
