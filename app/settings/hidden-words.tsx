import { useState } from 'react';
import { HiddenWordDialog } from '@/components/settings/HiddenWordDialog';
import { HiddenWordRow } from '@/components/settings/HiddenWordRow';
import {
  Button,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '@/components/ui';
import { listHiddenWords } from '@/db/hiddenWords';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { messages } from '@/i18n';

export default function HiddenWordsScreen() {
  const text = messages.settings.hiddenWords;
  const [isAdding, setIsAdding] = useState(false);
  const wordsQuery = useStorageQuery(['hiddenWords'], ({ database }) => listHiddenWords(database));
  const addButton = <Button label={text.add} icon="add" onPress={() => setIsAdding(true)} />;
  return (
    <Screen>
      <ScreenHeader title={text.title} />
      <ScrollContent>
        <QueryView query={wordsQuery}>
          {(words) =>
            words.length === 0 ? (
              <EmptyState icon="eye-off-outline" title={text.emptyTitle} message={text.explanation}>
                {addButton}
              </EmptyState>
            ) : (
              <>
                <Notice message={text.explanation} />
                {words.map((word) => (
                  <HiddenWordRow key={word.id} word={word} />
                ))}
                {addButton}
              </>
            )
          }
        </QueryView>
      </ScrollContent>
      {isAdding && <HiddenWordDialog onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
