import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { MAX_LENGTH } from '@sidelight/rules';
import Icon from './Icon.jsx';

/** Calls `onSearch` when typing pauses, with undefined once it is empty. */
const SearchField = ({ label, onSearch, ...props }) => {
  const search = useDebouncedCallback(onSearch, 200);
  return (
    <TextInput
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
