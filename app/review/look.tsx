import { DraftPageScreen } from '@/components/review/DraftPageScreen';
import { LookEditor } from '@/components/review/LookEditor';

export default function LookRoute() {
  return <DraftPageScreen Editor={LookEditor} />;
}
