import { IconButton } from '@/components/ui';
import { messages } from '@/i18n';
import { useLibraryViewStore } from '@/store/libraryViewStore';

export function LayoutButton() {
  const otherLayout = useLibraryViewStore((state) => (state.layout === 'list' ? 'grid' : 'list'));
  return (
    <IconButton
      icon={`${otherLayout}-outline`}
      variant="band"
      label={messages.library.showLayout[otherLayout]}
      onPress={() => useLibraryViewStore.setState({ layout: otherLayout })}
    />
  );
}
