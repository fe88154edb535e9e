import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import debounce from 'lodash.debounce';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, IconButton } from '@/components/ui';
import { parseSearchTerms } from '@/core/search';
import { warmUpSearch } from '@/db/library';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { messages } from '@/i18n';
import { fontFamilies, radii, TOUCH_TARGET, usePalette } from '@/theme';

interface SearchFieldProps {
  /** Must keep its identity between renders. */
  onSearch: (terms: string[]) => void;
}

const SEARCH_DEBOUNCE_MS = 150;

/** Takes the focus when its route is opened with `focus=search`. */
export function SearchField({ onSearch }: SearchFieldProps) {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const warmUp = useStorageMutation(({ database }) => warmUpSearch(database));
  const scheduleSearch = useMemo(
    () => debounce((text: string) => onSearch(parseSearchTerms(text)), SEARCH_DEBOUNCE_MS),
    [onSearch],
  );

  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);
  useFocusEffect(
    useCallback(() => {
      if (focus !== 'search') return;
      inputRef.current?.focus();
      router.setParams({ focus: undefined });
    }, [focus]),
  );

  function handleChange(text: string) {
    setQuery(text);
    scheduleSearch(text);
    if (text === '') scheduleSearch.flush();
  }

  return (
    <View style={styles.field}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={messages.library.search}
        placeholder={messages.library.searchPlaceholder}
        placeholderTextColor={palette.secondaryText}
        value={query}
        onFocus={() => warmUp.mutate()}
        onChangeText={handleChange}
        onSubmitEditing={scheduleSearch.flush}
        returnKeyType="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[styles.input, { color: palette.text, backgroundColor: palette.card }]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={20} color="secondaryText" />
      </View>
      {query !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            variant="subtle"
            label={messages.library.clearSearch}
            onPress={() => handleChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: TOUCH_TARGET,
    paddingLeft: 40,
    paddingRight: TOUCH_TARGET,
    borderRadius: radii.control,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
