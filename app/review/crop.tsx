import { CropEditor } from '@/components/review/CropEditor';
import { DraftPageScreen } from '@/components/review/DraftPageScreen';

export default function CropRoute() {
  return <DraftPageScreen Editor={CropEditor} />;
}
