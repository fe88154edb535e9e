import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, PromptDialog, SectionLabel } from '@/components/ui';
import type { Scan } from '@/core/model';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { messages } from '@/i18n';
import { setScanTags, tagSchema } from '@/services/scans';
import { getStorage } from '@/store/servicesStore';

interface ScanTagsProps {
  scan: Scan;
}

const { filing } = messages.scan;

export function ScanTags({ scan }: ScanTagsProps) {
  const [isAdding, setIsAdding] = useState(false);
  const { mutate: removeTag } = useStorageMutation((storage, removedTag: string) => {
    const tags = scan.tags.filter((tag) => tag !== removedTag);
    return setScanTags(storage, scan.id, tags);
  });

  return (
    <>
      <SectionLabel>{filing.tags}</SectionLabel>
      <View style={styles.tags}>
        {scan.tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            icon="close"
            accessibilityLabel={filing.removeTag(tag)}
            onPress={() => removeTag(tag)}
          />
        ))}
        <Chip label={filing.addTag} icon="add" onPress={() => setIsAdding(true)} />
      </View>
      {isAdding && (
        <PromptDialog
          title={filing.addTag}
          label={filing.tag}
          schema={tagSchema}
          submitLabel={messages.common.add}
          onSubmit={(tag) => setScanTags(getStorage(), scan.id, [...scan.tags, tag])}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
