import type { TableKind } from '@/domain/table';

export interface TableSheetProps {
  kind: TableKind;
  onClose: () => void;
}
