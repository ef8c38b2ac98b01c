import type { ReactNode } from 'react';
import { useOpenImport } from '@/components/use-open-import';
import { Button } from '@/ui/button';

export function ChooseFileButton({ label }: { label: string }): ReactNode {
  const openImport = useOpenImport();
  return <Button testID="import-choose" kind="primary" label={label} onPress={openImport} />;
}
