import { QueryView } from '@/components/ui';
import type { Scan } from '@/core/model';
import { getCardContact } from '@/db/scanFields';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { CardForm } from './CardForm';

interface CardDetailProps {
  scan: Scan;
}

export function CardDetail({ scan }: CardDetailProps) {
  const contactQuery = useStorageQuery(['cardContact', scan.id], ({ database }) =>
    getCardContact(database, scan.id),
  );
  return <QueryView query={contactQuery}>{(contact) => <CardForm contact={contact} />}</QueryView>;
}
