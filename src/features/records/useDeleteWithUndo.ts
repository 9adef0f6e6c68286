import { useToast } from '@/components';
import type { Entity } from '@/generated/api';
import { useAccount } from '@/services';

export function useDeleteWithUndo(): (entity: Entity, ids: string[], message: string) => void {
  const { writer } = useAccount();
  const { showToast } = useToast();
  return (entity, ids, message) => {
    writer.deleteRecords(entity, ids);
    showToast({ message, onUndo: () => writer.restoreRecords(entity, ids) });
  };
}
