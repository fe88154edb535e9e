import { ListRow, Sheet } from '@/components/ui';
import { messages } from '@/i18n';

interface PhotoSourceSheetProps {
  title: string;
  onSelect: (source: 'camera' | 'photos') => void;
  onClose: () => void;
}

export function PhotoSourceSheet({ title, onSelect, onClose }: PhotoSourceSheetProps) {
  const { camera, photos } = messages.review.source;
  return (
    <Sheet title={title} onClose={onClose}>
      <ListRow icon="camera-outline" title={camera} onPress={() => onSelect('camera')} />
      <ListRow icon="images-outline" title={photos} onPress={() => onSelect('photos')} />
    </Sheet>
  );
}
